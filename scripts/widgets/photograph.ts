import { chromium } from "@playwright/test";

import { launchOptions } from "../chromium";
import { LOAD_FONTS, pageOf } from "./page";

export type Picture = { file: string; html: string; scale: number };

export async function photograph(pictures: Picture[]): Promise<void> {
  const browser = await chromium.launch(launchOptions());
  try {
    for (const { file, html, scale } of pictures) {
      const page = await browser.newPage({ deviceScaleFactor: scale });
      await page.setContent(pageOf(html));
      await page.evaluate(LOAD_FONTS);
      await page.locator("body").screenshot({ path: file, omitBackground: true });
      await page.close();
    }
  } finally {
    await browser.close();
  }
}
