// npm run screenshots -- [--scene alarm-] [--size small] [--language de] [--readme]
import { chromium } from "@playwright/test";
import { execSync } from "node:child_process";
import { availableParallelism } from "node:os";
import { parseArgs } from "node:util";

import { LANGUAGES } from "@/utils/language/languages";

import { SCENES } from "../../test/scenes";
import { launchOptions } from "../../test/support/browserOptions";
import { serveBuild } from "../../test/support/serveBuild";
import { runCommand } from "../runCommand";
import { SIZES, photograph, withScene } from "./camera";
import { README_JOBS } from "./readme";

const USUAL_TAGS = ["en-GB", "de", "ja"];
const LIST = { type: "string", multiple: true };
const OPTIONS = { scene: LIST, size: LIST, language: LIST, readme: { type: "boolean" } };

/** The known names that begin with any of those wanted. */
const choose = (known, wanted = [""]) => {
    const unknown = wanted.find((start) => !known.some((name) => name.startsWith(start)));
    if (unknown) throw new Error(`"${unknown}" is none of: ${known.join(", ")}`);
    return known.filter((name) => wanted.some((start) => name.startsWith(start)));
};

const sceneJobs = ({ scene, size, language = USUAL_TAGS }) => {
    const tags = Object.keys(LANGUAGES).flatMap((code) =>
        code === "en" ? ["en-GB", "en-US"] : code
    );
    const sizes = choose(Object.keys(SIZES), size);

    return choose(tags, language).flatMap((tag) =>
        choose(Object.keys(SCENES), scene).map((name) => ({
            name: `${name} (${tag})`,
            setting: { scene: SCENES[name], tag, viewport: SIZES[sizes[0]] },
            shoot: async (page) => {
                for (const each of sizes)
                    await photograph(
                        page,
                        SIZES[each],
                        `screenshots/${tag}/${each}/${name}`
                    );
            }
        }))
    );
};

const main = async () => {
    const { values } = parseArgs({ options: OPTIONS });
    const wantsAll = Object.keys(values).length === 0;
    const jobs = [
        ...(wantsAll || values.readme ? README_JOBS : []),
        ...(values.readme ? [] : sceneJobs(values))
    ];

    if (!process.env.APP_URL) execSync("npm run -s build:web", { stdio: "inherit" });
    const browser = await chromium.launch(launchOptions());
    const stopServing = await serveBuild();

    const work = async () => {
        while (jobs.length) {
            const { name, setting, shoot } = jobs.shift();
            try {
                await withScene(browser, setting, shoot);
                console.log(name);
            } catch (error) {
                console.error(`${name} failed: ${error.message}`);
                process.exitCode = 1;
            }
        }
    };
    await Promise.all(Array.from({ length: Math.min(4, availableParallelism()) }, work));
    await browser.close();
    stopServing();
};

runCommand(main);
