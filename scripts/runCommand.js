/** Runs `main` on the command line's arguments. A failure is its message and exit code 1. */
export const runCommand = async (main) => {
    try {
        await main(process.argv.slice(2));
    } catch (error) {
        console.error(error.message);
        process.exit(1);
    }
};
