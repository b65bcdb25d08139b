import type {Paper} from '@documents/pages';
import {Refusal} from '@i18n/refusal';
import type {Services} from '@/services';
import type {PdfFile} from '@/services/documents';

/** Android's maker gives up after 30 seconds. The one on iOS never does. */
const PATIENCE_MS = 35_000;
/** WhatsApp may read a file long after it was handed over, once there is a signal. */
const KEPT_FOR_MS = 24 * 60 * 60 * 1000;

let lastInLine: Promise<unknown> = Promise.resolve();

function inTime<T>(work: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Refusal('statements.pdfTooSlow')),
      PATIENCE_MS,
    );
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Makes a PDF once those before it are done, since the phone can make only one at a time. */
export function makePdf(
  {pdfMaker, now}: Pick<Services, 'pdfMaker' | 'now'>,
  {html, name}: Paper,
): Promise<PdfFile> {
  async function clearAndMake(): Promise<PdfFile> {
    // An old file that won't go is no reason to keep this one from its reader.
    await pdfMaker
      .clearBefore(new Date(now().getTime() - KEPT_FOR_MS))
      .catch(() => {});
    return pdfMaker.make(html, name);
  }

  const made = lastInLine.then(() => inTime(clearAndMake()));
  lastInLine = made.catch(() => {});
  return made;
}
