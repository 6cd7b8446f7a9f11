// A job is a generator that yields after about half a millisecond of work on an
// interpreter, so that long work can be spread over many microphone buffers.

/** Runs a job to its end, and gives its result. */
export const finish = (job) => {
    for (;;) {
        const { done, value } = job.next();
        if (done) return value;
    }
};

/** Runs jobs in the order they were added, a given number of steps at a time. */
export const createJobQueue = () => {
    const jobs = [];
    return {
        add: (job) => jobs.push(job),
        advance: (steps) => {
            for (let step = 0; step < steps && jobs.length; step++) {
                if (jobs[0].next().done) jobs.shift();
            }
        }
    };
};
