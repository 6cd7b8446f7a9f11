const PREAMBLE = `# Credits for the sound classifier

\`weights.json\` was trained on the recordings below, and on synthesised sounds. The
recordings were cut, resampled and altered for training; none of them ships with the app.

Licences: [CC0](https://creativecommons.org/publicdomain/zero/1.0/),
[CC-BY-4.0](https://creativecommons.org/licenses/by/4.0/), and CC-BY: Creative Commons
Attribution, in the version named on the recording's own page.

| Clip | Licence | Credit |
| --- | --- | --- |
`;

const cell = (text) => text.replace(/[|*<]/g, "\\$&");

/** The page that gives every training clip's licence and credit. */
export const creditsPage = (clips) =>
    PREAMBLE +
    clips
        .map(
            ({ file, licence, credit }) =>
                `| \`${file}\` | ${licence} | ${cell(credit)} |\n`
        )
        .join("");
