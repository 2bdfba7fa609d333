import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';
import { isNorthAmericanNumber } from '../evidence/phoneShapes';
import { getDigits } from '../text/words';

const KEYPAD_DIGITS = '22233344455566677778889999';
const NORTH_AMERICAN_CALLING_CODE = '1';
/** Letters beyond this many digits only complete the word, as in `1-800-MATTRESS`. */
const VANITY_DIGIT_COUNT = 11;
const OPTIONAL_TRUNK_PREFIX = /\( ?0 ?\)/;
const ZERO_AFTER_CALLING_CODE = /\+ ?\d{1,3}[ ()-]+0/;

function getDialedDigits(phone: string): string {
  if (!/[A-Z]/.test(phone)) {
    return getDigits(phone);
  }
  return getDigits(
    phone.replace(/[A-Z]/g, letter =>
      KEYPAD_DIGITS.charAt(letter.charCodeAt(0) - 'A'.charCodeAt(0)),
    ),
  ).slice(0, VANITY_DIGIT_COUNT);
}

/** The parser knows whether a zero after the calling code is dialed (Italy) or not (UK). */
function normalizeInternationalPhone(phone: string): string {
  const writtenNumber = `+${getDigits(
    phone.replace(OPTIONAL_TRUNK_PREFIX, ''),
  )}`;
  return ZERO_AFTER_CALLING_CODE.test(phone)
    ? parsePhoneNumberFromString(writtenNumber)?.number ?? writtenNumber
    : writtenNumber;
}

/** The E.164 form of the national number `phone`, if it is valid as written in the region. */
export function resolveNationalPhone(
  phone: string,
  regionCode = '',
): string | undefined {
  const country = regionCode.toUpperCase();
  if (!isSupportedCountry(country)) {
    return undefined;
  }
  const digits = getDialedDigits(phone);
  const parsed = parsePhoneNumberFromString(digits, {
    defaultCountry: country,
    extract: false,
  });
  if (!parsed?.isValid()) {
    return undefined;
  }
  // The parser also accepts a missing trunk prefix, which would make `415 555 0187` German,
  // and it ignores the grouping, which would make `(415) 555-0187` Mexican.
  const isAsWritten =
    digits.startsWith('0') ||
    (parsed.countryCallingCode === NORTH_AMERICAN_CALLING_CODE
      ? digits.length >= 10
      : !isNorthAmericanNumber(phone) &&
        getDigits(parsed.formatNational()) === digits);
  return isAsWritten ? parsed.number : undefined;
}

/** Digits, with a `+` only when `phone` has one or the region resolves it. */
export function normalizePhone(phone: string, regionCode?: string): string {
  if (phone.includes('+')) {
    return normalizeInternationalPhone(phone);
  }
  return resolveNationalPhone(phone, regionCode) ?? getDialedDigits(phone);
}
