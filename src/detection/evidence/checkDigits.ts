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

/** The GS1 check of retail barcodes, USPS and FedEx Ground. */
export function hasMod10CheckDigit(digits: string): boolean {
  return endsWithDigit(
    digits,
    (10 - (sumWeighted(getReversedPayload(digits), [3, 1]) % 10)) % 10,
  );
}

export function hasFedExExpressCheckDigit(digits: string): boolean {
  return endsWithDigit(
    digits,
    (sumWeighted(getReversedPayload(digits), [1, 3, 7]) % 11) % 10,
  );
}

function hasLuhnCheckDigit(digits: string): boolean {
  const terms = getReversedPayload(digits).map((digit, index) =>
    index % 2 === 0 ? ((digit * 2) % 10) + Math.floor(digit / 5) : digit,
  );
  return endsWithDigit(digits, (10 - (sumWeighted(terms, [1]) % 10)) % 10);
}

/** The 15-digit American Express numbers and IMEIs, which have the length of other items. */
export function isCardNumberOrImei(value: string): boolean {
  return /^(?:3[457]|86)\d{13}$/.test(value) && hasLuhnCheckDigit(value);
}
