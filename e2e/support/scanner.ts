import type { Page } from "@playwright/test";
import sharp from "sharp";

import { findBarcodes } from "../../server/features/imports/reader/barcodes";

/** What a gate's scanner reads off the screen. */
export async function scan(page: Page): Promise<string> {
  const { data, info } = await sharp(await page.screenshot())
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return (await findBarcodes({ data, width: info.width, height: info.height })).join();
}
