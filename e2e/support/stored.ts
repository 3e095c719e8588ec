import { expect, type Page } from "@playwright/test";

export function storedKeys(page: Page, database = "lobbycall", table = "itinerary"): Promise<string[]> {
  return page.evaluate(
    (names) =>
      new Promise<string[]>((resolve) => {
        const opening = indexedDB.open(names.database);
        opening.onsuccess = () => {
          const listing = opening.result.transaction(names.table).objectStore(names.table).getAllKeys();
          listing.onsuccess = () => resolve(listing.result.map(String));
          opening.result.close();
        };
      }),
    { database, table },
  );
}

/** A preference or a review is shown before it is written, and a reload in between would lose it. */
export const untilStored = (page: Page, keyPart: string) =>
  expect.poll(() => storedKeys(page)).toContainEqual(expect.stringContaining(keyPart));

/** The server has an edit before the page has heard so, and until then a reload sends it again. */
export const untilOutboxIsEmpty = (page: Page) =>
  expect.poll(() => storedKeys(page)).not.toContainEqual(expect.stringContaining("/outbox/"));
