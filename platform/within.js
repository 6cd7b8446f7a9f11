/** Settles like `promise`, or resolves to null once `ms` have passed. */
export const within = (ms, promise) =>
    new Promise((resolve, reject) => {
        const timer = setTimeout(() => resolve(null), ms);
        promise.then(resolve, reject).finally(() => clearTimeout(timer));
    });
