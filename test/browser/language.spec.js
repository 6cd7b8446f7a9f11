import { expect, test } from "../support/browser";
import { readStrings } from "../support/localeKeys";
import { openTab, tap } from "../support/taps";

const [german, japanese] = ["de", "ja"].map(readStrings);

test("the device's language is the default, and a change reaches pending notifications", async ({
    app,
    page
}) => {
    const wording = async () => (await app.pending()).map(({ payload }) => payload.body);
    await app.open({ languageTags: ["nb-NO", "de-AT"], alarms: [{ hour: 7 }] });
    await openTab(page, german.get("common.tabs.profile"));
    await expect.poll(wording).toHaveLength(3);

    await tap(page, german.get("profile.language"));
    await page.getByRole("radio", { name: "日本語" }).click();
    await expect
        .poll(wording)
        .toEqual(Array(3).fill(expect.stringMatching(/[ぁ-んァ-ン]/)));
    await app.reload();
    await openTab(page, japanese.get("common.tabs.sleep"));
    await expect(page.getByText(japanese.get("sleep.empty.title"))).toBeVisible();
});
