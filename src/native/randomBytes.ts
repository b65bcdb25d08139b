import {getRandomValues} from 'expo-crypto';

// Not the library's `getRandomBytes`, which can fall back to Math.random in a debug build.
export function randomBytes(count: number): Uint8Array {
  return getRandomValues(new Uint8Array(count));
}
