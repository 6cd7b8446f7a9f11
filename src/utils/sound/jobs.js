// A job is a generator that yields after about half a millisecond of work on an
// interpreter, so that long work can be spread over many microphone buffers.

/** Runs a job to its end, and gives its result. */
export const finish = (job) => {
    for (;;) {
        const { done, value } = job.next();
        if (done) return value;
    }
};

/**
 * Runs jobs in the order they were added, a given number of steps at a time. Each job
 * that is waiting adds a step, so that a busy night cannot build an endless backlog.
 */
export const createJobQueue = () => {
    const jobs = [];
    return {
        add: (job) => jobs.push(job),
        advance: (steps) => {
            for (let left = steps + jobs.length - 1; left > 0 && jobs.length; left--) {
                if (jobs[0].next().done) jobs.shift();
            }
        }
    };
};
