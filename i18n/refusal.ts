import type {MessageKey} from './messages';

/** A failure that has its own words for the user. */
export class Refusal extends Error {
  readonly key: MessageKey;

  constructor(key: MessageKey, options?: ErrorOptions) {
    super(key, options);
    this.key = key;
  }
}

/** What to tell the user about an error: its own words if it has any, or else `otherwise`. */
export function messageFor(error: unknown, otherwise: MessageKey): MessageKey {
  if (error instanceof Refusal) return error.key;
  return /disk is full|no space left/i.test(String(error))
    ? 'problems.diskFull'
    : otherwise;
}
