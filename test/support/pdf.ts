import {extractText} from 'unpdf';

import {asRead} from '@dev/driver/Phone';
import {expect} from './journey';

/** The text that can be selected on each page of a PDF. */
export async function pdfPages(bytes) {
  const {text} = await extractText(new Uint8Array(bytes));
  return text.map(asRead);
}

/** Waits until a phone has handed over so many things, and reads the last, which is a PDF. */
export async function sharedPdf(phone, count = 1) {
  await expect.poll(() => phone.happenings()).toHaveLength(count);
  const {what, file} = (await phone.happenings()).at(-1);
  const bytes = await phone.page.evaluate(
    async uri => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    file.uri,
  );
  return {to: what, name: file.name, text: (await pdfPages(bytes)).join(' ')};
}
