import {compareText, searchKey} from '@domain/text';

/** Puts parties or items in the order of their names, with the key that a search looks in. */
export function byName<R extends {name: string}>(
  records: R[],
): (R & {nameKey: string})[] {
  return records
    .map(record => ({...record, nameKey: searchKey(record.name)}))
    .sort((a, b) => compareText(a.nameKey, b.nameKey));
}
