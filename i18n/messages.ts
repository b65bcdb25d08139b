import type {en} from './en';

/** English sets the shape. Another language with a message missing fails the type check. */
export type Messages = typeof en;

type WithoutPlural<Name> = Name extends `${infer Stem}_${'one' | 'other'}`
  ? Stem
  : Name;

/** Such as "common.save". A message with `_one` and `_other` forms is named without them, and takes `count`. */
export type MessageKey = {
  [
    Area in keyof Messages
  ]: `${Area}.${WithoutPlural<keyof Messages[Area] & string>}`;
}[keyof Messages];
