import { SCENES } from "../scenes";
import { play } from "../scenes/scene";
import { axeFaults } from "../support/axeFaults";
import { expect, test } from "../support/browser";
import { layoutFaults } from "../support/layoutFaults";

// German on the smallest phone is the tightest fit.
const TAGS = (process.env.SCREEN_LANGUAGES ?? "de").split(",");

test.use({ viewport: { width: 320, height: 568 } });

for (const tag of TAGS) {
    for (const [name, scene] of Object.entries(SCENES)) {
        test(`${name} fits a small phone and passes axe (${tag})`, async ({
            app,
            page
        }) => {
            await play(app, scene, tag);

            const isFailure = /^common\.(crash|launch)\./.test(scene.shows);
            await expect(page.getByTestId("failure")).toHaveCount(isFailure ? 1 : 0);
            expect.soft(await page.evaluate(layoutFaults)).toEqual([]);
            expect(await axeFaults(page)).toEqual([]);
        });
    }
}

test("the layout check finds each kind of fault", async ({ page }) => {
    await page.setContent(`
        <div style="width: 40px; overflow: hidden">Sunrise</div>
        <div style="width: 40px; overflow-wrap: break-word">Chronotype</div>
        <svg width="40" height="20"><text x="-9" y="15">REM</text></svg>
        <div>Light</div><div style="margin-top: -1em">Deep</div>
        <button style="width: 44px; height: 40px">OK</button>
        <div style="overflow: auto"><div style="width: 400px">Wide</div></div>
        <div style="width: 60px">Sonnen&shy;aufgang ist gut</div>`);

    expect(await page.evaluate(layoutFaults)).toEqual([
        "Cut off or spilling: Sunrise",
        "Broken within a word: Chronotype",
        "Cut off or spilling: REM",
        "Overlapping: Light / Deep",
        "Small target: OK",
        "Wider than its page: Wide"
    ]);
});
