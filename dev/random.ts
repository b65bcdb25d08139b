export interface Random {
  /** From `low` to `high`, both included. */
  int(low: number, high: number): number;
  chance(probability: number): boolean;
  pick<T>(list: readonly T[]): T;
}

/** The same seed gives the same run, by the Lehmer generator. */
export function seeded(seed: number): Random {
  const MODULUS = 2_147_483_647;
  let state = ((Math.abs(seed) * 7919) % (MODULUS - 1)) + 1;
  function next(): number {
    state = (state * 48_271) % MODULUS;
    return state / MODULUS;
  }
  const int = (low: number, high: number): number =>
    low + Math.floor(next() * (high - low + 1));
  return {
    int,
    chance: probability => next() < probability,
    pick: list => list[int(0, list.length - 1)],
  };
}
