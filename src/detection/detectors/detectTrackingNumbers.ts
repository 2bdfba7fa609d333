import { hasUpsCheckDigit, isCardNumberOrImei } from '../evidence/checkDigits';
import { hasQuantityContext, trimTrailingCount } from '../evidence/quantities';
import {
  CARRIER_NAMES,
  CHECKED_FORMATS,
  DISTINCTIVE_FORMATS,
} from '../tables/carriers';
import type { TrackingFormat } from '../tables/carriers';
import {
  findSpans,
  getLinePrefix,
  getLineSuffix,
  isAloneOnLine,
  isTruncated,
} from '../text/spans';
import { createAlternation, getDigits, removeWhitespace } from '../text/words';
import type { Candidate, Screen, TextSpan } from '../types';

const NUMBER = new RegExp(
  `\\b(?:${[
    '1[Zz](?: ?[A-Za-z\\d]){16}',
    '[A-Z]{2} ?\\d(?: ?\\d){8} ?[A-Z]{2}',
    '9[1-6]\\d\\d(?:\\s\\d{4}){4}\\s\\d\\d(?!\\d)',
    '\\d{4}(?: \\d{4}){2,7}(?: \\d{1,3})?(?! \\d)',
    '(?=[A-Z]{0,7}\\d)[A-Z\\d]{10,34}',
  ].join('|')})\\b(?![-.,/:]\\d)`,
  'g',
);
const NUMBER_CONTINUATION_BEFORE =
  /(?:\+|\d[-.,/]|\b\d{3,4} |\b[A-Z]{2}\d\d (?:[A-Z]{4} )?)$/;
const BASELINE_SHAPE = /^(?:\d{12}|\d{15}|\d{20}|\d{22})$/;
const PREFIXED_SHAPE = /^[A-Z]{2,4}\d{12,20}(?:[A-Z]{2})?$/;
const PHONE_SHAPE = /^\d{10,11}$/;
const MISREAD_UPS_NUMBER = /^(?:12(?=.*[A-Z])|[IL]Z)([A-Z\d]{16})$/;
const PRICE = /\d[.,]\d\d\b/;
const HYPHENATED_DIGIT_GROUPS = /^\d{4}(?:-\d{2,4}){2,}$/;
const TIMETABLE_ROW = /^(?:(?:[01]\d|2[0-3])[0-5]\d(?: |$)){3,}$/;
const CARRIER_NAME = new RegExp(
  `\\b${createAlternation(CARRIER_NAMES)}\\b(?<!\\w-ups)`,
  'i',
);
const CARRIER_BEFORE = new RegExp(
  `${CARRIER_NAME.source}(?: [a-z]+)?[ :#(-]+$`,
  'i',
);

/** Upper case without grouping. A misread `1Z` is restored if the check digit confirms it. */
function normalizeTrackingNumber(value: string): string {
  const trackingNumber = removeWhitespace(value)
    .replace(HYPHENATED_DIGIT_GROUPS, getDigits)
    .toUpperCase();
  const serial = MISREAD_UPS_NUMBER.exec(trackingNumber)?.[1];
  return serial && hasUpsCheckDigit(serial) ? `1Z${serial}` : trackingNumber;
}

function findFormat(
  formats: TrackingFormat[],
  trackingNumber: string,
): TrackingFormat | undefined {
  return formats.find(
    format =>
      format.pattern.test(trackingNumber) &&
      (format.hasCheckDigit?.(trackingNumber) ?? true),
  );
}

function hasDistinctiveFormat(span: TextSpan): boolean {
  return (
    findFormat(DISTINCTIVE_FORMATS, normalizeTrackingNumber(span.text)) !==
    undefined
  );
}

function findNamedCarrier(text: string): string | undefined {
  const writtenName = CARRIER_NAME.exec(text)?.[0].toLowerCase();
  return CARRIER_NAMES.find(name => name.toLowerCase() === writtenName);
}

function isUnlabeledTrackingNumber(
  screen: Screen,
  span: TextSpan,
  namedCarrier?: string,
): boolean {
  const { text } = screen;
  const value = removeWhitespace(span.text);
  const linePrefix = getLinePrefix(text, span);
  if (
    NUMBER_CONTINUATION_BEFORE.test(linePrefix) ||
    hasQuantityContext(text, span)
  ) {
    return false;
  }
  if (
    namedCarrier &&
    /\d{6}/.test(value) &&
    (CARRIER_BEFORE.test(linePrefix) ||
      (!PHONE_SHAPE.test(value) && isAloneOnLine(text, span)))
  ) {
    return true;
  }
  if (!BASELINE_SHAPE.test(value)) {
    return PREFIXED_SHAPE.test(value) && screen.topics.has('shipping');
  }
  if (namedCarrier || screen.topics.has('shipping')) {
    return true;
  }
  return (
    !isCardNumberOrImei(value) &&
    !TIMETABLE_ROW.test(span.text) &&
    !PRICE.test(getLineSuffix(text, span)) &&
    !/0{6}$/.test(value) &&
    !screen.topics.has('commerce') &&
    !screen.topics.has('technical')
  );
}

export function detectTrackingNumbers(screen: Screen): Candidate[] {
  const spans = findSpans(screen.text, NUMBER).map(span =>
    trimTrailingCount(screen.text, span),
  );
  const labeledSpans = [...screen.labeledTokens.values()].filter(
    token => token.label.role === 'tracking',
  );
  if (spans.length === 0 && labeledSpans.length === 0) {
    return [];
  }
  const namedCarrier = findNamedCarrier(screen.text);

  function isComplete(span: TextSpan): boolean {
    return !isTruncated(screen.text, span) || hasDistinctiveFormat(span);
  }

  function isTrackingNumber(span: TextSpan): boolean {
    if (hasDistinctiveFormat(span)) {
      return true;
    }
    const label = screen.labeledTokens.get(span.startIndex)?.label;
    if (label?.role === 'secret') {
      // Some carriers call the tracking number a PIN or a code.
      return (
        namedCarrier !== undefined &&
        BASELINE_SHAPE.test(removeWhitespace(span.text))
      );
    }
    return label
      ? label.role === 'tracking'
      : isUnlabeledTrackingNumber(screen, span, namedCarrier);
  }

  return [...spans.filter(isTrackingNumber), ...labeledSpans]
    .filter(isComplete)
    .map(({ text, startIndex, endIndex }) => {
      const normalized = normalizeTrackingNumber(text);
      const carrier =
        findFormat(DISTINCTIVE_FORMATS, normalized)?.carrier ??
        namedCarrier ??
        findFormat(CHECKED_FORMATS, normalized)?.carrier;
      return {
        kind: 'tracking',
        startIndex,
        endIndex,
        normalized,
        label: carrier ?? null,
      };
    });
}
