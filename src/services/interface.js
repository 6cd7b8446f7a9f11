/**
 * Declares a service. The result checks an implementation and returns it, so a missing
 * member fails at launch instead of at seven in the morning.
 */
export const defineInterface = (name, members) => (implementation) => {
    const missing = members.filter((member) => implementation?.[member] === undefined);
    if (missing.length) throw new TypeError(`${name} lacks ${missing.join(", ")}`);
    return implementation;
};

/** An error that callers tell apart by its `code`. */
export class ServiceError extends Error {
    constructor(code, cause) {
        super(code, { cause });
        this.code = code;
    }
}
