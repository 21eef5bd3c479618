// Each function returns the check character that follows `payload`.

const S10_WEIGHTS = [8, 6, 4, 2, 3, 5, 9, 7];

/** `weights` repeat from the left. */
function sumWeightedDigits(digits, weights) {
  return [...digits].reduce(
    (sum, digit, index) =>
      sum + Number(digit) * weights[index % weights.length],
    0,
  );
}

export function computeMod10(payload, weights, offset = 0) {
  const sum = sumWeightedDigits(payload, weights) + offset;
  return String((10 - (sum % 10)) % 10);
}

export function computeMod7(payload) {
  return String(Number(payload) % 7);
}

/** The Universal Postal Union's S10 standard. */
export function computeS10(payload) {
  const difference = 11 - (sumWeightedDigits(payload, S10_WEIGHTS) % 11);
  return difference === 11 ? '5' : String(difference % 10);
}

/** ISO 7064 MOD 37,36. */
export function computeMod3736(payload) {
  let product = 36;
  for (const character of payload) {
    const sum = (product + parseInt(character, 36)) % 36 || 36;
    product = (sum * 2) % 37;
  }
  return ((37 - product) % 36).toString(36).toUpperCase();
}

/** UPS maps A to 2, B to 3 and so on, modulo 10. */
export function computeUpsMod10(payload) {
  const digits = payload.replace(/[A-Z]/g, letter =>
    String((letter.charCodeAt(0) - 63) % 10),
  );
  return computeMod10(digits, [1, 2]);
}
