const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Lehmer generator, so that each run draws the same demo data. `seed` is any integer. */
export function createRandom(seed) {
  // A state of 0 would never change.
  let state = (Math.abs(seed) * MULTIPLIER) % MODULUS || 1;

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
