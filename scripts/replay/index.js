const COMMANDS = ["sun", "plan", "stages", "tag", "listen", "rhythm", "import"];

const replay = async ([command, ...args]) => {
    if (!COMMANDS.includes(command) || !args.length) {
        throw new Error(`usage: npm run replay -- ${COMMANDS.join("|")} FILE…`);
    }
    const { run } = require(`./${command}`);
    process.stdout.write(`${JSON.stringify(await run(args))}\n`);
};

replay(process.argv.slice(2)).catch((error) => {
    console.error(error.message);
    process.exitCode = 1;
});
