.picker {
    box-sizing: border-box;
    min-width: 0;
    max-width: 100%;
    min-height: 44px;
    padding: 0 12px;
    border: 0;
    border-radius: 12px;
    background: rgb(255 255 255 / 0.12);
    color: rgb(255 255 255 / 0.9);
    color-scheme: dark;
    font:
        17px Roboto-Medium,
        system-ui,
        sans-serif;
    font-variant-numeric: tabular-nums;
}

.picker:focus-within {
    outline: 2px solid #ffc46b;
}

.picker-large {
    align-self: center;
    padding: 8px 20px;
    border-radius: 20px;
    font-size: clamp(40px, 13vw, 60px);
}

.picker::-webkit-calendar-picker-indicator {
    width: 18px;
    height: 18px;
    cursor: pointer;
}
