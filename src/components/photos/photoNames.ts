import {safeFileName} from '@documents/pdfName';
import type {EntryPhoto} from '@domain/attachments';
import {entrySubject} from '@i18n/describe';
import type {Translate} from '@i18n/translate';

/** A file name for each photo, such as "2026-12-03_Madina-Traders_INV-007.jpg". A repeat gets "(2)". */
export function photoNames(
  photos: readonly EntryPhoto[],
  t: Translate,
): string[] {
  const uses = new Map<string, number>();
  return photos.map(({entry}) => {
    const name = safeFileName(
      entry.date,
      entrySubject(entry, t),
      entry.billNo ?? '',
    );
    // A computer takes names that differ only in case for the same file.
    const use = (uses.get(name.toLowerCase()) ?? 0) + 1;
    uses.set(name.toLowerCase(), use);
    return use === 1 ? `${name}.jpg` : `${name}(${use}).jpg`;
  });
}
