import type {Language} from '@domain/languages';
import type {Translate} from '@i18n/translate';
import type {Phone} from '../driver/Phone';

export interface Stage {
  /** On the first screen, in the language being drawn. Its server is its own, and has the sample shop. */
  phone: Phone;
  t: Translate;
  language: Language;
  /** Another phone on the same server. */
  newPhone(): Promise<Phone>;
  /** Draws what a phone shows, the first one unless told, once it has loaded and the toast of a save has gone. */
  draw(name: string, phone?: Phone): Promise<void>;
  /** For a picture of a skeleton or a toast. */
  drawAsItIs(name: string, phone?: Phone): Promise<void>;
}

/** Walks through a feature's screens. Each file in `tours/` exports one, as `tour`. */
export type Tour = (stage: Stage) => Promise<void>;
