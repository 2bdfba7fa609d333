import { isInterfaceWord } from '../evidence/codeShapes';
import { FUNCTION_WORDS } from '../tables/vocabulary';
import {
  AMBIGUOUS_TERMS,
  KEY_TERMS,
  NETWORK_TERMS,
  OTHER_PASSWORD_OWNERS,
  PASSWORD_TERMS,
  WIFI_NAMES,
} from '../tables/wifiTerms';
import {
  createSpan,
  findSpans,
  getLinePrefix,
  getLineSuffix,
  getTextBefore,
  matchAt,
} from '../text/spans';
import { createAlternation } from '../text/words';
import type { Candidate, Screen, TextSpan } from '../types';
import { findNetworkName } from './findNetworkName';

const MIN_PASSWORD_LENGTH = 6;
const MIN_PLAIN_WORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 63;
const PASSWORD_LABEL = new RegExp(
  `\\b(?:${createAlternation(PASSWORD_TERMS)}|${createAlternation(
    WIFI_NAMES,
  )} ${createAlternation(KEY_TERMS)}|^key)(?![a-z\\d])`,
  'gm',
);
const OTHER_OWNER_BEFORE = new RegExp(
  `\\b${createAlternation(OTHER_PASSWORD_OWNERS)} $`,
);
const NETWORK_HEADING_BEFORE = new RegExp(
  `(?:^|\\n)(?:wi ?fi )?${createAlternation(NETWORK_TERMS)}:?[ \\n]$`,
);
const SIDE_BY_SIDE_VALUES = /:?\n[^\n]{1,32} \S{1,63}(?=\n|$)/y;
const STACKED_VALUES = /:?\n[^\n]{1,32}\n\S{1,63}(?=\n|$)/y;
/** A note in parentheses, `for the guest network`, then `is`, a colon or a line break; or a question and its reply. */
const SEPARATOR =
  /\?*\nit'?s |\?+\n|(?: ?\([^()\n]{1,24}\)|\/\w{1,10})?(?: (?:for|to) [^:\n]{1,30}?(?=:| is)| wi-?fi)?(?: (?:is|ist|est|es)\b)?(?: ?[:=]| -(?= ))?[ \n]?/iy;
const COPULA = /\b(?:is|ist|est|es)\b/i;
const QUOTED = /"[^"\n]{1,63}"|'[^'\n]{1,63}'/y;
const WORD = /\S{1,70}/y;
const PASSPHRASE =
  /^(?:[A-Za-z]+(?: [A-Za-z\d]+){1,4}!?|\d{4}(?: \d{4}){1,4})$/;
const TYPING_HINT =
  / (?:all )?(?:caps|no spaces?|one word|lower ?case|upper ?case|case sensitive)\b.*/i;
const PLAIN_WORD = /^[A-ZÀ-Þ]?[a-zß-ÿ]+[.!?]?$/;
const NOT_A_PASSWORD =
  /^(?:https?:|www\.|WPA\d?\b)|^[*•●·.x_-]+$|:$|@.+\.[a-z]{2,}$/i;

/** The value at `index`: quoted text, a line of plain words, or one word. */
function readPassword(
  text: string,
  index: number,
  isInSentence: boolean,
): TextSpan {
  const quoted = matchAt(text, index, QUOTED);
  if (quoted !== '') {
    return createSpan(quoted.slice(1, -1), index + 1);
  }
  const line = getLineSuffix(text, createSpan('', index)).replace(
    TYPING_HINT,
    '',
  );
  if (!isInSentence && PASSPHRASE.test(line)) {
    return createSpan(line, index);
  }
  const trailingPunctuation = isInSentence ? /[.,;)]+$/ : /[.,;]$/;
  return createSpan(
    matchAt(text, index, WORD).replace(trailingPunctuation, ''),
    index,
  );
}

function hasPasswordShape(value: string): boolean {
  return (
    value.length >= MIN_PASSWORD_LENGTH &&
    value.length <= MAX_PASSWORD_LENGTH &&
    !NOT_A_PASSWORD.test(value)
  );
}

/** True for `required` and `ask at reception`, and false for `welcome home 22`. */
function isMessage(value: string): boolean {
  const words = value
    .replace(/[.!?]$/, '')
    .toLowerCase()
    .split(' ');
  return (
    words.some(word => FUNCTION_WORDS.has(word)) ||
    isInterfaceWord(words[0] ?? '')
  );
}

/** `isField` is true when a network name shows that the label is a field of a Wi-Fi card. */
function isPassword(
  text: string,
  password: TextSpan,
  separator: string,
  isField: boolean,
): boolean {
  const value = password.text;
  const isQuoted = text[password.startIndex - 1] === '"';
  if (!hasPasswordShape(value) || (!isQuoted && isMessage(value))) {
    return false;
  }
  if (isQuoted || /[:=]/.test(separator) || /\d/.test(value)) {
    return true;
  }
  if (!PLAIN_WORD.test(value)) {
    return !value.includes(' ');
  }
  // Without a colon, a plain word could be the next word of a sentence or a button.
  const endsClause = !/^ [a-z]/i.test(getLineSuffix(text, password));
  return (
    endsClause &&
    value.length >= MIN_PLAIN_WORD_LENGTH &&
    (isField || COPULA.test(separator) || /^[a-z]/.test(value))
  );
}

function createCandidate(
  { text, startIndex, endIndex }: TextSpan,
  networkName: string | null,
): Candidate {
  return {
    kind: 'wifi',
    startIndex,
    endIndex,
    normalized: text,
    label: networkName,
  };
}

/** `Network Password` above `CafeGuest latte2027`, or the four cells on four lines. */
function detectInColumns(
  { text, foldedText }: Screen,
  label: TextSpan,
): Candidate | undefined {
  const heading = NETWORK_HEADING_BEFORE.exec(
    getTextBefore(foldedText, label.startIndex),
  )?.[0];
  if (!heading) {
    return undefined;
  }
  const values = matchAt(
    text,
    label.endIndex,
    heading.endsWith('\n') ? STACKED_VALUES : SIDE_BY_SIDE_VALUES,
  );
  const passwordIndex = values.search(/\S+$/);
  const password = createSpan(
    values.slice(passwordIndex),
    label.endIndex + passwordIndex,
  );
  const networkName = values.slice(values.indexOf('\n'), passwordIndex).trim();
  return isPassword(text, password, '\n', true)
    ? createCandidate(password, networkName)
    : undefined;
}

/** `Password: latte2027` */
function detectAfterLabel(
  screen: Screen,
  label: TextSpan,
): Candidate | undefined {
  const { text } = screen;
  const separator = matchAt(text, label.endIndex, SEPARATOR);
  const isInSentence =
    (COPULA.test(separator) && !separator.includes(':')) ||
    getLinePrefix(text, label).split(' ').length > 3;
  const password = readPassword(
    text,
    label.endIndex + separator.length,
    isInSentence,
  );
  const networkName = findNetworkName(screen, label.startIndex);
  const isField = networkName !== null && separator === ' ';
  const startsPhrase =
    AMBIGUOUS_TERMS.includes(label.text) &&
    separator === ' ' &&
    !isField &&
    !/\d/.test(password.text);
  return separator !== '' &&
    !startsPhrase &&
    isPassword(text, password, separator, isField)
    ? createCandidate(password, networkName)
    : undefined;
}

export function detectWifiPasswords(screen: Screen): Candidate[] {
  if (!screen.topics.has('wifi')) {
    return [];
  }
  return findSpans(screen.foldedText, PASSWORD_LABEL)
    .filter(
      label =>
        !OTHER_OWNER_BEFORE.test(getLinePrefix(screen.foldedText, label)),
    )
    .flatMap(
      label =>
        detectInColumns(screen, label) ?? detectAfterLabel(screen, label) ?? [],
    );
}
