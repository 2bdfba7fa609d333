import { NETWORK_TERMS, WIFI_NAMES } from '../tables/wifiTerms';
import { findSpans, getTextBefore, matchAt } from '../text/spans';
import { createAlternation, foldText } from '../text/words';
import type { ScreenText } from '../types';

const SEARCH_LENGTH = 160;
const WIFI_NAME = createAlternation(WIFI_NAMES);
const NETWORK_LABEL = new RegExp(
  `\\b(?:${createAlternation(
    NETWORK_TERMS,
  )}\\b(?: ?\\([^()\\n]{1,12}\\))?(?: is\\b)?[ :\\n]+|${WIFI_NAME}(?: is |: ?))`,
  'g',
);
const NAME = /"[^"\n]{1,32}"|[^,;|\n"]{1,48}(?=[,;|\n]|$)/y;
const QUOTES_AND_TRAILING_WORDS = /"|\.?(?: (?:and|with|the|using|[/-]))* ?$/g;
const GENERIC_NAME = new RegExp(
  `^(?:${WIFI_NAME}|details|settings|info|our .*|the .*)?$`,
);

/** The network name nearest before the password label at `labelIndex`. */
export function findNetworkName(
  { text, foldedText }: ScreenText,
  labelIndex: number,
): string | null {
  const context = getTextBefore(text, labelIndex, SEARCH_LENGTH);
  const names = findSpans(
    getTextBefore(foldedText, labelIndex, SEARCH_LENGTH),
    NETWORK_LABEL,
  )
    .map(label =>
      matchAt(context, label.endIndex, NAME).replace(
        QUOTES_AND_TRAILING_WORDS,
        '',
      ),
    )
    .filter(name => !GENERIC_NAME.test(foldText(name)));
  return names.pop() ?? null;
}
