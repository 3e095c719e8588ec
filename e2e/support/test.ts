import type { Locale } from "@lobbycall/domain/schemas/user";
import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from "@playwright/test";

import { signedInStorage } from "./app";
import { lookOnlyOnceDrawn } from "./drawing";
import { noteAnswers, untilToursAreRead } from "./firstRead";
import { watchForProblems } from "./guards";
import { collectUsersWords, type Translate, translator } from "./language";
import { serve } from "./server";
import type { Account } from "../../dev/api";
import type { ServerProcess } from "../../dev/serverProcess";

type PhoneOptions = BrowserContextOptions & {
  /** What the phone's clock says at first. It runs on from there. */
  now?: string | number;
  language?: Locale;
  path?: string;
};

export type People = {
  /** An account that has finished onboarding, made through the API. */
  create: ServerProcess["signUp"];
  /** A new browser with nobody signed in. */
  visit(options?: PhoneOptions): Promise<Page>;
  /** A new browser in which this person is signed in, and which has read their tours. */
  signIn(account: Account, options?: PhoneOptions): Promise<Page>;
};

type Fixtures = {
  language: Locale;
  /** The app's own wording in the test's language. */
  t: Translate;
  /** Lets a test that provokes a console error, such as a 503, pass. */
  allowProblem(pattern: RegExp): void;
  problems: { seen: string[]; allowed: RegExp[] };
  people: People;
};

export const test = base.extend<Fixtures, { server: ServerProcess }>({
  server: [
    // Playwright reads a fixture's needs from this pattern, and this one has none.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const server = await serve();
      await provide(server);
      await server.close();
    },
    { scope: "worker", timeout: 300_000 },
  ],

  language: ["en", { option: true }],
  t: ({ language }, provide) => provide(translator(language)),

  problems: async ({ server }, provide, testInfo) => {
    const problems: Fixtures["problems"] = { seen: [], allowed: [] };
    const logged = server.output().length;
    await provide(problems);
    if (testInfo.status !== "passed") console.log(server.output().slice(logged));
    expect(
      problems.seen.filter((problem) => !problems.allowed.some((pattern) => pattern.test(problem))),
    ).toEqual([]);
  },
  allowProblem: ({ problems }, provide) => provide((pattern) => problems.allowed.push(pattern)),

  people: async ({ browser, server, language: usualLanguage, problems }, provide) => {
    const contexts: BrowserContext[] = [];

    async function visit({ now, language = usualLanguage, path = "/", ...options }: PhoneOptions = {}) {
      const context = await browser.newContext({
        baseURL: server.url,
        locale: language === "ko" ? "ko-KR" : "en-GB",
        // Far from any tour in the tests, so that a time shown in the phone's zone is noticed.
        timezoneId: "Atlantic/Azores",
        serviceWorkers: "block",
        reducedMotion: "reduce",
        ...options,
      });
      contexts.push(context);
      noteAnswers(context);
      watchForProblems(context, options.baseURL ?? server.url, (problem) => problems.seen.push(problem));
      if (language === "ko") collectUsersWords(context);
      if (now !== undefined) await context.clock.install({ time: now });
      const page = await context.newPage();
      await lookOnlyOnceDrawn(page);
      await page.goto(path);
      return page;
    }

    await provide({
      visit,
      create: (name, person) => server.signUp(name, { locale: usualLanguage, ...person }),
      async signIn(account, options = {}) {
        const storageState = await signedInStorage(server.url, server.inbox, account);
        const page = await visit({ language: account.locale, storageState, ...options });
        await untilToursAreRead(page.context());
        if (!options.path) await expect(page.getByTestId("tab-today")).toBeVisible();
        // With no service worker, a test that goes offline at once would lack this script. Its tag goes once it has run.
        await expect(page.locator('script[src*="/laterScreens-"]')).toHaveCount(0);
        return page;
      },
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
