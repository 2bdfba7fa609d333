import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';
import { getDigits } from '../text/words';

const KEYPAD_DIGITS = '22233344455566677778889999';
const NORTH_AMERICAN_CALLING_CODE = '1';

function getDialedDigits(phone: string): string {
  return getDigits(
    phone.replace(/[A-Z]/g, letter =>
      KEYPAD_DIGITS.charAt(letter.charCodeAt(0) - 'A'.charCodeAt(0)),
    ),
  );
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
  // The parser also accepts a missing trunk prefix, which would make `(415) 555-0187` German.
  const isAsWritten =
    digits.startsWith('0') ||
    (parsed.countryCallingCode === NORTH_AMERICAN_CALLING_CODE
      ? digits.length >= 10
      : getDigits(parsed.formatNational()) === digits);
  return isAsWritten ? parsed.number : undefined;
}

/** Digits, with a `+` only when `phone` has one or the region resolves it. */
export function normalizePhone(phone: string, regionCode?: string): string {
  if (phone.includes('+')) {
    return `+${getDialedDigits(phone.replace('(0)', ''))}`;
  }
  return resolveNationalPhone(phone, regionCode) ?? getDialedDigits(phone);
}
