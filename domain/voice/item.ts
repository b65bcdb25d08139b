/** Which saved item a sentence names. */
import {groupBy} from '../groupBy';
import {
  findNames,
  isSameWord,
  isWhole,
  longestAt,
  type Likeness,
  type Match,
  type Named,
} from './names';
import {lengthOf, type Piece} from './pieces';
import {is, roleOf, type Word} from './sentence';
import {plainly} from './sounds';
import {scriptOf} from './spelling';

const FEWEST_CONSONANTS = 3;

function consonantsOf(piece: Piece): string {
  return plainly(piece.sounds).replace(/[aeiouyvh]/g, '');
}

/** English spelling is no guide to a brand's vowels, so across scripts Surf is सर्फ by its consonants. */
const isSameGoods: Likeness = (heard, saved) => {
  if (isSameWord(heard, saved)) return true;
  if (
    heard.sense ||
    saved.sense ||
    scriptOf(heard.text) === scriptOf(saved.text)
  )
    return false;
  const consonants = consonantsOf(heard);
  return (
    consonants.length >= FEWEST_CONSONANTS && consonants === consonantsOf(saved)
  );
};

/** Every run of words that may name an item. The "10 kg" of "Atta 10 kg" is not enough. */
export function findItems(
  words: Word[],
  heard: Piece[],
  items: readonly Named[],
): Match[] {
  return findNames(heard, items, isSameGoods).filter(match => {
    const isTelling = words
      .slice(match.from, match.to)
      .some(word => is(word, 'unknown', 'goods') || word.guessed);
    return (
      (isTelling || (isWhole(match) && lengthOf(match) > 1)) &&
      !roleOf(words, match.to - 1)
    );
  });
}

/** The item of which most was said, in any order. "Daal" is none, in a shop with two kinds. */
export function chooseItem(matches: Match[], words: Word[]): string | null {
  const [best, next] = [...groupBy(matches, match => match.id)]
    .map(([id, own]) => ({
      id,
      said: longestAt(own, words).filter(Boolean).length,
      whole: own.some(isWhole),
    }))
    .sort((a, b) => b.said - a.said || Number(b.whole) - Number(a.whole));
  return !best || (best.said === next?.said && best.whole === next.whole)
    ? null
    : best.id;
}
