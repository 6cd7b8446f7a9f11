import { runCommand } from "../runCommand";

const ON_FILES = ["sun", "plan", "stages", "tag", "listen", "rhythm"];
const USAGE = `usage: npm run replay -- ${ON_FILES.join("|")} FILE…
       npm run replay -- import ZONE FILE…`;

runCommand(async ([command, ...args]) => {
    const hasFiles =
        command === "import"
            ? args.length > 1
            : ON_FILES.includes(command) && args.length;
    if (!hasFiles) throw new Error(USAGE);
    const { run } = require(`./${command}`);
    process.stdout.write(`${JSON.stringify(await run(args))}\n`);
});
