import {v7} from 'uuid';

/** Makes time-ordered ids, which keep SQLite's indexes compact as a book grows. */
export function idMaker(
  randomBytes: (count: number) => Uint8Array,
): () => string {
  // The count keeps ids that are made in one millisecond in order.
  let seq = 0;
  return () => v7({random: randomBytes(16), seq: seq++});
}
