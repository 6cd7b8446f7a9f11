// npm run simulate -- [alarm-days] [first seed]
import { simulate } from "./simulate";

const DAYS_A_LIFE = 90;

const run = async ([alarmDays = 20_000, firstSeed = 1]) => {
    if (![alarmDays, firstSeed].every((value) => Number.isInteger(value) && value > 0)) {
        throw new Error("usage: npm run simulate -- [alarm-days] [first seed]");
    }
    const totals = { doubled: 0, ghost: 0, missed: 0, lives: 0, alarmDays: 0 };

    for (let seed = firstSeed; totals.alarmDays < alarmDays; seed++) {
        const { faults, tally } = await simulate(seed, DAYS_A_LIFE);
        totals.lives++;
        for (const [name, count] of Object.entries(tally))
            totals[name] = (totals[name] ?? 0) + count;
        for (const { kind, at, detail } of faults) {
            totals[kind]++;
            console.log(`seed ${seed}: ${kind} at ${at} (${detail})`);
            process.exitCode = 1;
        }
    }
    for (const [name, count] of Object.entries(totals)) {
        console.log(name.padEnd(14), String(Math.floor(count)).padStart(7));
    }
};

run(process.argv.slice(2).map(Number)).catch((error) => {
    console.error(error);
    process.exitCode = 1;
});
