/** Turns a spoken sentence into a draft of "You gave" or "You got". */
import type {GaveOrGot} from '../dealings';
import type {Language} from '../languages';
import {LIMITS} from '../limits';
import type {Paisa} from '../money';
import {amountIn, LARGEST_COUNT} from './amount';
import {directionIn} from './direction';
import {chooseItem, findItems} from './item';
import {lexiconOf} from './lexicon';
import {isWhole, longestAt, marked, type Named} from './names';
import {chooseParty, findParties} from './party';
import {heardPieces, lengthOf, readName} from './pieces';
import {is, readSentence, type Word} from './sentence';
import {tokensOf} from './spelling';

export interface SpeechContext {
  language: Language;
  parties: readonly Named[];
  items: readonly Named[];
}

/** What was not said is null. */
export interface SpokenDraft {
  partyId: string | null;
  /** The parties that the name may mean, when it is not sure enough for `partyId`. */
  candidates: string[];
  amount: Paisa | null;
  itemId: string | null;
  direction: GaveOrGot | null;
}

/** No entry takes more to say. */
const MOST_WORDS = 60;
const LONGEST_WORD = 40;

function emptyDraft(): SpokenDraft {
  return {
    partyId: null,
    candidates: [],
    amount: null,
    itemId: null,
    direction: null,
  };
}

/** Among other words, one clue is only talk: "I got late", "chai pi lo", "close at nine". */
function isEntry({amount, direction}: SpokenDraft, words: Word[]): boolean {
  const has = (...kinds: Word['kind'][]): boolean =>
    words.some(word => is(word, ...kinds));
  const clues = [
    has('party'),
    has('item'),
    amount !== null,
    amount !== null &&
      (has('rupees') || amount > LARGEST_COUNT * 100 || words.length === 2),
    direction !== null,
    has('to', 'by', 'from'),
  ];
  return clues.filter(Boolean).length > 1 || !has('unknown', 'filler');
}

export function draftFromSpeech(
  transcript: string,
  {language, parties, items}: SpeechContext,
): SpokenDraft {
  if (transcript.length > LIMITS.note) return emptyDraft();
  const tokens = tokensOf(transcript);
  if (
    tokens.length > MOST_WORDS ||
    tokens.some(token => token.length > LONGEST_WORD)
  )
    return emptyDraft();

  const lexicon = lexiconOf(language);
  const said = readSentence(tokens, lexicon);
  const heard = heardPieces(said, language);

  // Words that fit both a party and an item go to the longer match, and to the party in a tie.
  const maybeParties = findParties(said, heard, parties, language);
  const claimed = longestAt(maybeParties, said);
  const itemMatches = findItems(said, heard, items).filter(match =>
    claimed
      .slice(match.from, match.to)
      .every(length => length < lengthOf(match)),
  );
  const withItems = marked(said, itemMatches, 'item');
  const partyMatches = maybeParties.filter(
    match => !is(withItems[match.from], 'item'),
  );
  const words = marked(withItems, partyMatches, 'party');

  const draft = {
    ...chooseParty(partyMatches, words),
    amount: amountIn(words, lexicon),
    itemId: chooseItem(itemMatches, words),
    direction: directionIn(words),
  };
  return partyMatches.some(isWhole) || isEntry(draft, words)
    ? draft
    : emptyDraft();
}

/** Reads names ahead of time, so that the first sentence is as quick as the rest. */
export function learnNames(names: readonly Named[]): void {
  for (const {name} of names) readName(name);
}
