import { isInterfaceWord } from '../evidence/codeShapes';
import { hasTopic } from '../evidence/hasTopic';
import { FUNCTION_WORDS } from '../tables/vocabulary';
import {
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

const MIN_PASSWORD_LENGTH = 6;
const MAX_PASSWORD_LENGTH = 63;
const NETWORK_SEARCH_LENGTH = 160;
const KEY = createAlternation(KEY_TERMS);
const PASSWORD_LABEL = new RegExp(
  `\\b(?:${createAlternation(PASSWORD_TERMS)}|${createAlternation(
    WIFI_NAMES,
  )} ${KEY}|^key)(?![a-z\\d])`,
  'gm',
);
const OTHER_OWNER_BEFORE = new RegExp(
  `\\b${createAlternation(OTHER_PASSWORD_OWNERS)} $`,
);
const NETWORK_HEADING = new RegExp(
  `^${createAlternation(NETWORK_TERMS)}[ :]*$`,
);
const NETWORK_LABEL = new RegExp(
  `\\b${createAlternation(
    NETWORK_TERMS,
  )}\\b(?: ?\\([^()\\n]{1,12}\\))?(?: is\\b)?[ :\\n]+`,
  'g',
);
const NETWORK_NAME = /"[^"\n]{1,32}"|[^,;|\n"]{1,32}(?=[,;|\n]|$)/y;
/** A note in parentheses, `for the guest network`, then `is`, a colon or a line break. */
const SEPARATOR =
  /(?: ?\([^()\n]{1,24}\)|\/\w{1,10})?(?: for [^:\n]{1,30}?(?=:| is))?(?: (?:is|ist|est|es)\b)?(?: ?[:=]| -(?= ))?[ \n]?/iy;
const QUOTED = /"[^"\n]+"|'[^'\n]+'/y;
const WORD = /\S{1,70}/y;
const NOT_A_PASSWORD =
  /^(?:https?:|www\.|WPA\d?\b)|^[*•●·.x_-]+$|:$|@.+\.[a-z]{2,}$/i;

function isPlainWord(value: string): boolean {
  return /^[A-ZÀ-Þ]?[a-zß-ÿ]+$/.test(value);
}

/** The value at `index`: quoted text, one word, or a line of plain words. */
function readPassword(
  text: string,
  index: number,
  isInSentence: boolean,
): TextSpan {
  const quoted = matchAt(text, index, QUOTED);
  if (quoted !== '') {
    return createSpan(quoted.slice(1, -1), index + 1);
  }
  const line = getLineSuffix(text, createSpan('', index));
  const isPassphrase =
    !isInSentence &&
    (/^[a-z]+(?: [a-z\d]+){1,4}$/.test(line) ||
      /^\d{4}(?: \d{4}){1,4}$/.test(line));
  if (isPassphrase) {
    return createSpan(line, index);
  }
  return createSpan(
    matchAt(text, index, WORD).replace(isInSentence ? /[.,;)]$/ : /[,;]$/, ''),
    index,
  );
}

function isPassword(
  text: string,
  password: TextSpan,
  separator: string,
): boolean {
  const value = password.text;
  if (
    value.length < MIN_PASSWORD_LENGTH ||
    value.length > MAX_PASSWORD_LENGTH ||
    NOT_A_PASSWORD.test(value)
  ) {
    return false;
  }
  const words = value.split(' ');
  if (words.some(word => FUNCTION_WORDS.has(word) || isInterfaceWord(word))) {
    return false;
  }
  if (!isPlainWord(value.replace(/[.!?]$/, ''))) {
    return words.length === 1 || /[:=\d]/.test(separator + value);
  }
  const endsClause = !/^ [a-z]/i.test(getLineSuffix(text, password));
  return (
    /[:=]/.test(separator) ||
    (endsClause &&
      value.length >= 8 &&
      (/is/.test(separator) || /^[a-z]/.test(value)))
  );
}

/** The network name nearest before `label`. */
function findNetworkName(
  { text, foldedText }: Screen,
  label: TextSpan,
): string | null {
  const context = getTextBefore(
    foldedText,
    label.startIndex,
    NETWORK_SEARCH_LENGTH,
  );
  const contextIndex = label.startIndex - context.length;
  const source = text.slice(contextIndex, label.startIndex);
  const names = findSpans(context, NETWORK_LABEL)
    .filter(networkLabel => !/^(?:wi ?fi|wlan|red)\s*$/.test(networkLabel.text))
    .map(networkLabel =>
      matchAt(source, networkLabel.endIndex, NETWORK_NAME).replace(
        /"|(?: (?:and|with|the|using|[/-]))*\.? ?$/g,
        '',
      ),
    );
  return (
    names
      .filter(
        name => name !== '' && !/^(?:wi-?fi|wireless|network)$/i.test(name),
      )
      .pop() ?? null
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
  const cells = /:?\n([^\n]{1,32})[ \n](\S{1,63})(?=\n|$)/y;
  const precedingLines = getTextBefore(foldedText, label.startIndex, 40).split(
    '\n',
  );
  const linePrefix = precedingLines.pop() ?? '';
  const heading = linePrefix || (precedingLines.pop() ?? '');
  const isWifiPrefix =
    /^(?:wi ?fi|wlan|network)\s*$/.test(heading) &&
    (linePrefix === '') !== heading.startsWith('network');
  if (
    !NETWORK_HEADING.test(heading) ||
    (isWifiPrefix && !heading.startsWith('network')) ||
    /^(?:wi ?fi|wlan) $/.test(heading)
  ) {
    return undefined;
  }
  const row = matchAt(text, label.endIndex, cells);
  const sameLineRow =
    linePrefix === '' ? row : row.split('\n').slice(0, 2).join('\n');
  const [, networkName, value] =
    /\n([^\n]+)[ \n](\S+)$/.exec(sameLineRow) ?? [];
  if (!networkName || !value) {
    return undefined;
  }
  const password = createSpan(
    value,
    label.endIndex + sameLineRow.length - value.length,
  );
  return isPassword(text, password, '\n')
    ? createCandidate(password, networkName)
    : undefined;
}

function detectAfterLabel(
  screen: Screen,
  label: TextSpan,
): Candidate | undefined {
  const { text } = screen;
  const separator = matchAt(text, label.endIndex, SEPARATOR);
  const isInSentence =
    /is/i.test(separator) || getLinePrefix(text, label).split(' ').length > 3;
  const password = readPassword(
    text,
    label.endIndex + separator.length,
    isInSentence,
  );
  return separator !== '' && isPassword(text, password, separator)
    ? createCandidate(password, findNetworkName(screen, label))
    : undefined;
}

export function detectWifiPasswords(screen: Screen): Candidate[] {
  if (!hasTopic(screen, 'wifi')) {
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
