const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Lehmer generator, so that each run draws the same demo data. `seed` is a positive integer. */
export function createRandom(seed) {
  let state = (seed * MULTIPLIER) % MODULUS;

  function getNumber(min, max) {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  }

  return {
    getNumber,
    getBoolean: probability => getNumber(0, 1) < probability,
    pickItem: items => items[Math.floor(getNumber(0, items.length))],
  };
}
