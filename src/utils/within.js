/** Settles like `promise`, or like `whenLate()` once the clock's `after` has counted `ms`. */
export const within = (after, ms, promise, whenLate = () => null) =>
    new Promise((resolve, reject) => {
        const cancel = after(ms, () => resolve(whenLate()));
        promise.then(resolve, reject).then(() => cancel());
    });
