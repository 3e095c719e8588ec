import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { untilDrawn } from "./drawing";
import { findEnglish } from "./language";
import { test as base, expect } from "./test";
import { inRoot } from "../../scripts/lib/paths.js";

/** `typed` is Latin text that is on a Korean screen by right, though the server never sent it. */
type Shot = (page: Page, name: string, options?: { typed?: string[] }) => Promise<void>;

/** Scenes run once in each language. `shot` takes the picture, and checks accessibility and language. */
export const test = base.extend<{ shot: Shot }>({
  shot: ({ language }, provide) =>
    provide(async (page, name, { typed = [] } = {}) => {
      const picture = (variant: string) =>
        takePicture(page, inRoot("screens", variant, `${name}.${language}.png`));
      await picture("390");
      expect.soft(await findViolations(page), `Accessibility of ${name}`).toEqual([]);
      if (language === "ko") expect.soft(await findEnglish(page, typed), `English on ${name}`).toEqual([]);
      if (process.env.SCREENS_ALL_SIZES) await takeOtherSizes(page, picture);
      // Colours are the same in both languages, so the tests check them in one, and save the time of the pictures.
      else if (language !== "en") return;
      await page.emulateMedia({ colorScheme: "dark" });
      await page.locator("html[data-scheme=dark]").waitFor({ state: "attached" });
      if (process.env.SCREENS_ALL_SIZES) await picture("dark");
      expect.soft(await findViolations(page, ["color-contrast"]), `${name} in the dark`).toEqual([]);
      await page.emulateMedia({ colorScheme: "light" });
    }),
});

export { expect };

async function takePicture(page: Page, path: string): Promise<void> {
  // Lists measure themselves in one frame, and draw in the next.
  for (let frame = 0; frame < 3; frame++) {
    await untilDrawn(page);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await page.evaluate(() => document.fonts.ready.then(() => {}));
  await page.screenshot({ path, animations: "disabled" });
}

async function findViolations(page: Page, runOnly?: string[]): Promise<string[]> {
  // The legacy mode works in the page itself, where the other opens a second one for each check.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, preload: false, resultTypes: ["violations"], runOnly })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.replace(/ class=".*?"/g, "")}`),
  );
}

async function takeOtherSizes(page: Page, picture: (variant: string) => Promise<void>): Promise<void> {
  const usual = page.viewportSize()!;
  for (const size of [
    { width: 320, height: 568 },
    { width: 1280, height: 800 },
  ]) {
    await page.setViewportSize(size);
    await picture(String(size.width));
  }
  await page.setViewportSize(usual);
  const undo = await page.evaluateHandle(doubleText);
  await picture("large-text");
  await undo.evaluate((restore) => restore());
}

/** Does what a phone's text size setting does, with the limits that the app sets there. */
export function doubleText(): () => void {
  const mostScaling: Record<string, number> = { "54px": 1.3, "36px": 1.4, "28px": 1.5 };
  const unscaled = '[data-testid^="tab-"], [data-testid="changes-badge"], [aria-hidden="true"] *, .glyph';
  const texts = [...document.querySelectorAll<HTMLElement>("body *")]
    .filter(
      (element) =>
        element.matches("input, textarea") || [...element.childNodes].some((node) => node instanceof Text),
    )
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    })
    .filter(({ element }) => !element.closest(unscaled));
  const enlargements = texts.map(({ element, fontSize, lineHeight }) => {
    const scale = mostScaling[fontSize] ?? 2;
    const larger = {
      fontSize: `calc(${fontSize} * ${scale})`,
      lineHeight: lineHeight === "normal" ? lineHeight : `calc(${lineHeight} * ${scale})`,
    };
    return element.animate(larger, { fill: "forwards" });
  });
  return () => enlargements.forEach((enlargement) => enlargement.cancel());
}
