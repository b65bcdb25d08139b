const LONGEST = 20;

/** A name for the middle of a sentence. In full, a long one would push out the words that say who owes whom. */
export function shortName(name: string): string {
  const letters = [...name];
  if (letters.length <= LONGEST) return name;
  const start = letters.slice(0, LONGEST).join('');
  return `${start.replace(/\s+\S*$/, '')}…`;
}
