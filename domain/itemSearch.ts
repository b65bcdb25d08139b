import {compareText, searchKey} from './text';

/** The items whose name holds every word that was typed. Names that start with it come first. */
export function searchItems<I extends {nameKey: string}>(
  items: I[],
  typed: string,
): I[] {
  const key = searchKey(typed);
  if (key === '') return items;
  const words = key.split(' ');
  const rank = (item: I): number => (item.nameKey.startsWith(key) ? 0 : 1);
  return items
    .filter(item => words.every(word => item.nameKey.includes(word)))
    .sort((a, b) => rank(a) - rank(b) || compareText(a.nameKey, b.nameKey));
}
