import type { Locale } from "@lobbycall/domain/schemas/user";
import type { BrowserContext, Page } from "@playwright/test";
import { createRequire } from "node:module";

/** The app's texts, as globalSetup.ts has bundled them. */
const loadWording = () => createRequire(import.meta.url)(process.env.E2E_WORDING!);

export type Translate = (key: string, values?: Record<string, unknown>) => string;

export const translator = (language: Locale): Translate => loadWording().createTranslator(language).t;

/** Codes such as KST and KE17 read the same in every language, and so do addresses and file names. */
function latinWords(text: string): string[] {
  return text.replace(/\{\{.*?\}\}|\S+@\S+|https?:\S+/g, " ").match(/[A-Za-z][a-z]+/g) ?? [];
}

function textsIn(value: unknown): string[] {
  if (typeof value === "string") return [value];
  return value && typeof value === "object" ? Object.values(value).flatMap(textsIn) : [];
}

const usersWords = new WeakMap<BrowserContext, Set<string>>();

/** Notes the words that the server sends this phone: people wrote those, so they are no part of the interface. */
export function collectUsersWords(context: BrowserContext): void {
  const words = new Set(textsIn(loadWording().ko).flatMap(latinWords));
  usersWords.set(context, words);
  context.on("response", async (response) => {
    if (!response.ok() || !response.headers()["content-type"]?.startsWith("application/json")) return;
    const body = await response.json().catch(() => null);
    for (const word of textsIn(body).flatMap(latinWords)) words.add(word);
  });
}

/** The lines of a Korean screen, accessible names too, with a word that is neither the users' nor the Korean dictionary's. */
export async function findEnglish(page: Page, typed: string[]): Promise<string[]> {
  const lines = await page.evaluate(() =>
    [...document.querySelectorAll("body *")]
      .filter((element) => element.checkVisibility())
      .flatMap((element) => [
        ...[...element.childNodes].map((node) => (node instanceof Text ? node.data : "")),
        ...["aria-label", "placeholder", "alt", "title"].map((name) => element.getAttribute(name) ?? ""),
      ]),
  );
  const inFields = await page
    .locator("input, textarea")
    .evaluateAll((fields: HTMLInputElement[]) => fields.map(({ value }) => value));
  const known = new Set([
    ...(usersWords.get(page.context()) ?? []),
    ...[...typed, ...inFields].flatMap(latinWords),
  ]);
  return [...new Set(lines)].filter((line) => latinWords(line).some((word) => !known.has(word)));
}
