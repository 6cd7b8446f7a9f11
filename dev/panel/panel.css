.dev-page {
    display: flex;
    flex: 1;
    flex-direction: column;
    min-width: 0;
    background: #000;
}

.dev-app {
    position: relative;
    display: flex;
    flex: 1;
    min-width: 0;
    min-height: 0;
    overflow: hidden;
}

.dev-panel {
    display: flex;
    flex-direction: column;
    max-height: 45%;
    background: #17181c;
    color: #e4e5e9;
    color-scheme: dark;
    font:
        12px/1.4 system-ui,
        sans-serif;
    font-variant-numeric: tabular-nums;
}

.dev-panel :is(button, input, select) {
    box-sizing: border-box;
    min-width: 0;
    min-height: 26px;
    padding: 0 8px;
    border: 1px solid #464955;
    border-radius: 5px;
    background: #262830;
    color: inherit;
    font: inherit;
}

.dev-panel button:enabled:hover {
    background: #363944;
    cursor: pointer;
}

.dev-panel :disabled {
    opacity: 0.5;
}

.dev-panel .dev-bar {
    display: flex;
    flex: none;
    align-items: center;
    justify-content: space-between;
    padding: 0 12px;
    border: 0;
    border-radius: 0;
}

.dev-body {
    overflow-y: auto;
    padding: 0 12px 12px;
}

.dev-body fieldset {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 4px;
    min-width: 0;
    margin: 12px 0 0;
    padding: 0;
    border: 0;
}

.dev-body legend {
    padding: 0 0 4px;
    color: #ffc46b;
    font-weight: 600;
}

.dev-row {
    display: flex;
    align-items: center;
    gap: 4px;
}

.dev-row > span {
    flex: 1;
}

.dev-row > :is(select, input) {
    width: 180px;
}

@media (min-width: 900px) {
    .dev-page:has(.dev-body) {
        flex-direction: row;
    }

    .dev-panel:has(.dev-body) {
        width: 310px;
        max-height: none;
    }
}
