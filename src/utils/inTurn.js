/** Makes a function that runs async tasks one after another, in the order given. */
export const createTurns = () => {
    let last = Promise.resolve();
    return (task) => {
        const result = last.then(task);
        last = result.catch(() => {});
        return result;
    };
};
