/** Real PDFs, printed by Chromium from the templates. */
import {expect, test} from '@playwright/test';
import jsQR from 'jsqr';
import UPNG from 'upng-js';

import {printPdf} from '@dev/printPdf';
import {logoPng} from '@test/support/logoPng';
import {pdfPages} from '@test/support/pdf';
import {openShop} from '@test/support/shop';
import {
  changeShop,
  invoiceFor,
  pagesOf,
  paperOf,
  statementFor,
} from '@test/support/statements';

test.use({viewport: {width: 793, height: 1122}});

const GOODS = {
  en: 'Basmati rice',
  ur: 'باسمتی چاول',
  hi: 'बासमती चावल',
  bn: 'বাসমতি চাল',
};

const stretched = (words, length) => ''.padEnd(length, `${words} `).trim();
const withWiderText = html =>
  html.replace(/font-size:(\d+)px/g, (_, size) => `font-size:${size * 1.15}px`);

async function owingStatement(shopFields, partyName = 'Ali') {
  const shop = await openShop();
  await changeShop(shop, shopFields);
  await shop.addWallet('UPI', 'upi', 0, {payTo: 'noor@okbank'});
  const party = await shop.addParty(partyName);
  await shop.gave(party, 2350);
  return statementFor(shop, party);
}

/** A page that overflowed would add a sheet that has no foot, or only a foot. */
async function expectPagesAsNumbered(browser, paper) {
  for (const html of [paper.html, withWiderText(paper.html)])
    expect(await pdfPages(await printPdf(browser, html))).toHaveLength(
      pagesOf(paper).length,
    );
}

for (const [language, goods] of Object.entries(GOODS)) {
  for (const description of [goods, stretched(goods, 80)]) {
    test(`${language}, ${description === goods ? 'short' : 'long'} descriptions: rows that just fill and just overflow a page print as numbered`, async ({
      browser,
    }) => {
      const shop = await openShop();
      const party = await shop.addParty(goods);
      const papers = [];
      const rowsOnFirstPage = () =>
        pagesOf(papers.at(-1))[0].match(/×/g).length;
      do {
        await shop.sell([[description, 2, 340]], {party, paid: 680});
        papers.push(paperOf(await statementFor(shop, party), language));
      } while (rowsOnFirstPage() > papers.length - 3);

      const justOver = papers.findIndex(paper => pagesOf(paper).length > 1);
      for (const paper of [
        papers[justOver - 1],
        papers[justOver],
        papers.at(-1),
      ])
        await expectPagesAsNumbered(browser, paper);
    });
  }

  test(`${language}: the longest names and the largest amounts print as numbered`, async ({
    browser,
  }) => {
    const shop = await openShop();
    const [name, long] = [stretched(goods, 80), stretched(goods, 200)];
    await changeShop(shop, {name, address: long, closingLine: long});
    const wallet = await shop.addWallet(name, 'bank', 0, {
      payTo: 'W'.repeat(80),
    });
    const party = await shop.addParty(name);
    const bill = await shop.sell(Array(12).fill([long, 1234.567, 65_432.19]), {
      party,
      wallet,
      paid: 123_456_789.99,
    });
    for (let count = 0; count < 6; count++) {
      await shop.got(party, 999_999_998.99, wallet, {
        reference: 'W'.repeat(40),
      });
      await shop.gave(party, 999_999_998.99, 'goods', {goods: long});
    }
    await expectPagesAsNumbered(
      browser,
      paperOf(await statementFor(shop, party), language),
    );
    await expectPagesAsNumbered(browser, await invoiceFor(shop, bill));
  });
}

test("in an Urdu statement, the phone number's groups keep their order", async ({
  browser,
}) => {
  const statement = await owingStatement({phone: '+923012345678'});
  const [words] = await pdfPages(
    await printPdf(browser, paperOf(statement, 'ur').html),
  );
  expect(words.match(/\+92 301 2345678/g)).toHaveLength(2);
});

test('an English statement prints a Bengali name joined, and the taka sign, in a Bengali font', async ({
  page,
}) => {
  const name = 'লক্ষ্মী';
  await page.setContent(
    paperOf(await owingStatement({currency: 'BDT'}, name)).html,
  );
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('DOM.getDocument');
  await devTools.send('CSS.enable');

  async function bengaliGlyphsIn(words) {
    const {searchId} = await devTools.send('DOM.performSearch', {
      query: `//div[text()="${words}"]`,
    });
    const {nodeIds} = await devTools.send('DOM.getSearchResults', {
      searchId,
      fromIndex: 0,
      toIndex: 1,
    });
    const {fonts} = await devTools.send('CSS.getPlatformFontsForNode', {
      nodeId: nodeIds[0],
    });
    return fonts.find(font => /Bengali|Bangla/.test(font.familyName))
      ?.glyphCount;
  }
  expect(await bengaliGlyphsIn(name)).toBeLessThan(name.length);
  expect(await bengaliGlyphsIn('৳2,350')).toBe(1);
});

test("the page's QR code scans as a UPI payment of the balance", async ({
  page,
}) => {
  await page.setContent(paperOf(await owingStatement({currency: 'INR'})).html);
  await page.addStyleTag({content: 'body { zoom: 3 }'});
  const picture = UPNG.decode(await page.locator('svg').last().screenshot());
  const pixels = new Uint8ClampedArray(UPNG.toRGBA8(picture)[0]);
  expect(jsQR(pixels, picture.width, picture.height)?.data).toBe(
    'upi://pay?pa=noor@okbank&pn=Noor%20General%20Store&am=2350.00&cu=INR',
  );
});

for (const [shape, width, height] of [
  ['wide', 400, 100],
  ['tall', 100, 400],
]) {
  test(`a ${shape} logo keeps its shape`, async ({page}) => {
    const logo = `data:image/png;base64,${logoPng(width, height).toString('base64')}`;
    await page.setContent(paperOf(await owingStatement({}), 'en', logo).html);
    const box = await page.locator('img').boundingBox();
    expect(box.width / box.height).toBeCloseTo(width / height);
  });
}
