import type { RedirectRule } from '../rules/ruleSchemas';
import { decodeBase64Url } from '../syntax/decodeBase64Url';
import type { DecodedText } from '../syntax/decodedText';
import { decodePercent } from '../syntax/decodePercent';

const BING_PREFIX = 'a1';
const SCHEMELESS_URL_PATTERN = /^[a-z0-9-]+\.[a-z0-9.-]*[a-z](?:[/?#]|$)/i;

/** Accounts for `textPrefix` added before the text and `sourcePrefix` skipped in the source. */
function addPrefixes(
  { text, anchors }: DecodedText,
  textPrefix: string,
  sourcePrefix: string,
): DecodedText {
  return {
    text: textPrefix + text,
    anchors: [{ textIndex: 0, sourceIndex: 0 }]
      .concat(anchors)
      .map(({ textIndex, sourceIndex }) => ({
        textIndex: textIndex + textPrefix.length,
        sourceIndex: sourceIndex + sourcePrefix.length,
      })),
  };
}

function decodeBing(source: string): DecodedText | null {
  const decoded = source.startsWith(BING_PREFIX)
    ? decodeBase64Url(source.slice(BING_PREFIX.length))
    : null;
  return decoded && addPrefixes(decoded, '', BING_PREFIX);
}

const DECODERS: Record<
  RedirectRule['encoding'],
  (source: string) => DecodedText | null
> = {
  percent: decodePercent,
  none: source => ({ text: source, anchors: [] }),
  base64url: decodeBase64Url,
  bing: decodeBing,
  proofpoint: source =>
    decodePercent(source.replace(/-/g, '%').replace(/_/g, '/')),
};

/** Decodes `source` once and adds the rule's default scheme when it starts with a host name. */
export function decodeTarget(
  source: string,
  { encoding, defaultScheme }: RedirectRule,
): DecodedText | null {
  const decoded = DECODERS[encoding](source);
  return decoded && defaultScheme && SCHEMELESS_URL_PATTERN.test(decoded.text)
    ? addPrefixes(decoded, `${defaultScheme}://`, '')
    : decoded;
}
