import type {Browser} from '@playwright/test';

/** Prints as the phones do: A4, no margin, no backgrounds, and no network. */
export async function printPdf(
  browser: Browser,
  html: string,
): Promise<Buffer> {
  const page = await browser.newPage({offline: true});
  try {
    await page.setContent(html);
    return await page.pdf({width: `${595 / 72}in`, height: `${842 / 72}in`});
  } finally {
    await page.close();
  }
}
