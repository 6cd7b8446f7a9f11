export const FORMAT_KEY = "format";
export const SESSION_KEY = "session";
export const MONTH_PREFIX = "nights/";

export const monthKey = (month) => `${MONTH_PREFIX}${month}`;
export const epochsKey = (sessionId) => `epochs/${sessionId}`;
export const clipsKey = (sessionId) => `clips/${sessionId}`;
export const asideKey = (key, now) => `aside/${key}@${now}`;

export const isAsideKey = (key) => key.startsWith("aside/");
export const isHistoryKey = (key) => key.includes("/");
