import pLimit from 'p-limit';
import pTimeout from 'p-timeout';

import {SHARED_FILES_KEPT_MS, type PdfFile} from '@/services/documents';
import type {Paper} from '@documents/pages';
import {Refusal} from '@i18n/refusal';
import type {Services} from '@/services';

/** Android's maker gives up after 30 seconds. The one on iOS never does. */
const PATIENCE_MS = 35_000;

const oneAtATime = pLimit(1);

/** Makes a PDF once those before it are done, since the phone can make only one at a time. */
export function makePdf(
  {pdfMaker, now}: Pick<Services, 'pdfMaker' | 'now'>,
  {html, name}: Paper,
): Promise<PdfFile> {
  async function clearAndMake(): Promise<PdfFile> {
    // An old file that won't go is no reason to keep this one from its reader.
    await pdfMaker
      .clearBefore(new Date(now().getTime() - SHARED_FILES_KEPT_MS))
      .catch(() => {});
    return pdfMaker.make(html, name);
  }

  return oneAtATime(() =>
    pTimeout(clearAndMake(), {
      milliseconds: PATIENCE_MS,
      message: new Refusal('statements.pdfTooSlow'),
    }),
  );
}
