// Milliseconds.
export const SKY_FADE = 3000;
export const CONTENT_FADE = 1000;
export const DOUBLE_TAP = 400;
export const TOAST_STAY = 7000;
