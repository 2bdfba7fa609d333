function sumWeighted(digits: number[], weights: number[]): number {
  return digits.reduce(
    (sum, digit, index) => sum + digit * (weights[index % weights.length] ?? 0),
    0,
  );
}

/** The digits before the check digit, from right to left. */
function getReversedPayload(value: string): number[] {
  return value.slice(0, -1).split('').map(Number).reverse();
}

function endsWithDigit(value: string, digit: number): boolean {
  return value.endsWith(String(digit));
}

function endsWithMod10Complement(value: string, sum: number): boolean {
  return endsWithDigit(value, (10 - (sum % 10)) % 10);
}

/** The GS1 check of retail barcodes, USPS and FedEx Ground. */
export function hasMod10CheckDigit(digits: string): boolean {
  return endsWithMod10Complement(
    digits,
    sumWeighted(getReversedPayload(digits), [3, 1]),
  );
}

export function hasFedExExpressCheckDigit(digits: string): boolean {
  return endsWithDigit(
    digits,
    (sumWeighted(getReversedPayload(digits), [1, 3, 7]) % 11) % 10,
  );
}

/** `serial` is a UPS number without its `1Z`. A letter counts as a digit: A is 2, B is 3, I is 0. */
export function hasUpsCheckDigit(serial: string): boolean {
  const digits = serial.replace(/[A-Z]/g, letter =>
    String((letter.charCodeAt(0) - 'A'.charCodeAt(0) + 2) % 10),
  );
  return endsWithMod10Complement(
    digits,
    sumWeighted(getReversedPayload(digits), [1, 2]),
  );
}

function hasLuhnCheckDigit(digits: string): boolean {
  const terms = getReversedPayload(digits).map((digit, index) =>
    index % 2 === 0 ? ((digit * 2) % 10) + Math.floor(digit / 5) : digit,
  );
  return endsWithMod10Complement(digits, sumWeighted(terms, [1]));
}

/** The 15-digit American Express numbers and IMEIs, which have the length of other items. */
export function isCardNumberOrImei(value: string): boolean {
  return /^(?:3[457]|86)\d{13}$/.test(value) && hasLuhnCheckDigit(value);
}
