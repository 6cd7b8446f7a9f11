/**
 * Why a file, or one record of it, cannot be taken. `code` names a sentence under
 * `transfer.refusals`, and `details` fills its placeholders.
 */
export class Refusal extends Error {
    constructor(code, details = {}) {
        super(code);
        this.code = code;
        this.details = details;
    }
}

const QUOTE_MAX = 40;

/** Enough of a cell for the user to find it again. */
export const quoted = (text) => ({
    value: text.length > QUOTE_MAX ? `${text.slice(0, QUOTE_MAX)}…` : text
});

/** Works on one record. A Refusal goes on the `refused` list, and the file carries on. */
export const tryRecord = (line, refused, work) => {
    try {
        work();
    } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        refused.push({ line, code: error.code, details: error.details });
    }
};

/** A Refusal, or an entry of a `refused` list, in the user's words. */
export const wordRefusal = (t, { code, details, line }) => {
    const reason = t(`transfer.refusals.${code}`, details);
    return line ? t("transfer.result.line", { line, reason }) : reason;
};
