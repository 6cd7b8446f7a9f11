import { useState } from "react";

import "./pickers.css";

/** Keeps half-typed text, and reports only whole values that are in range. */
const BrowserInput = ({ value, onChange, label, large, ...attributes }) => {
    const [draft, setDraft] = useState(null);

    const change = ({ target }) => {
        setDraft(target.validity.valid ? null : target.value);
        if (target.validity.valid) onChange(target.value);
    };

    return (
        <input
            {...attributes}
            required
            aria-label={label}
            className={large ? "picker picker-large" : "picker"}
            value={draft ?? value}
            onChange={change}
            onBlur={() => setDraft(null)}
        />
    );
};

export default BrowserInput;
