import {draftFromSpeech} from '@domain/voice';

const named = names => names.map(name => ({id: name, name}));

/** The draft of a sentence, in a shop where each id is the name itself. */
export function hear(language, sentence, parties = [], items = []) {
  return draftFromSpeech(sentence, {
    language,
    parties: named(parties),
    items: named(items),
  });
}
