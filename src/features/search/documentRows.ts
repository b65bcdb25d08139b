import type {EntryPhoto} from '@domain/attachments';
import type {Day} from '@domain/days';
import {groupBy} from '@domain/groupBy';
import type {NamedEntry} from '@domain/records';
import {compareText, searchKey} from '@domain/text';

/** A month's heading, with all of its photos, or one line of its tiles. */
export type DocumentRow = {key: string; photos: EntryPhoto[]} & (
  {is: 'month'; day: Day} | {is: 'tiles'}
);

/** Lays photos out under their entries' months, as the flat rows that a long list needs. */
export function documentRows(
  photos: readonly EntryPhoto[],
  tilesInRow: number,
): DocumentRow[] {
  const rows: DocumentRow[] = [];
  for (const [month, ofMonth] of groupBy(photos, photo =>
    photo.entry.date.slice(0, 7),
  )) {
    rows.push({
      is: 'month',
      key: month,
      day: ofMonth[0].entry.date,
      photos: ofMonth,
    });
    for (let at = 0; at < ofMonth.length; at += tilesInRow)
      rows.push({
        is: 'tiles',
        key: ofMonth[at].id,
        photos: ofMonth.slice(at, at + tilesInRow),
      });
  }
  return rows;
}

export interface PartyWithPhotos extends Pick<NamedEntry, 'twinPhone'> {
  id: string;
  name: string;
  isSupplier: boolean;
  count: number;
}

/** Suppliers first, each by name. */
export function partiesWithPhotos(
  photos: readonly EntryPhoto[],
): PartyWithPhotos[] {
  return [...groupBy(photos, photo => photo.entry.partyId)]
    .flatMap(([id, own]) => {
      const {partyName: name, partyType, twinPhone} = own[0].entry;
      if (id === null || name === null) return [];
      return {
        id,
        name,
        twinPhone,
        isSupplier: partyType === 'supplier',
        count: own.length,
      };
    })
    .sort(
      (a, b) =>
        Number(b.isSupplier) - Number(a.isSupplier) ||
        compareText(searchKey(a.name), searchKey(b.name)),
    );
}
