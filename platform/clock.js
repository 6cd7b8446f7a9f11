// A delay beyond 32 bits would fire at once, so a long wait is taken in stages.
const LONGEST_DELAY = 2 ** 31 - 1;

export const after = (ms, callback) => {
    let timer;
    const wait = (left) => {
        const stage = Math.min(left, LONGEST_DELAY);
        timer = setTimeout(() => (left > stage ? wait(left - stage) : callback()), stage);
    };
    wait(Math.max(0, ms));
    return () => clearTimeout(timer);
};

export const createClock = () => ({ now: () => Date.now(), after });
