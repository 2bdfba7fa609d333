import type { RedirectRule } from '../rules/ruleSchemas';
import { decodeBase64Url } from '../syntax/decodeBase64Url';
import { decodePercent, type DecodedText } from '../syntax/decodePercent';

const BING_PREFIX = 'a1';
const SCHEMELESS_URL_PATTERN = /^[a-z0-9-]+\.[a-z0-9.-]*[a-z](?:[/?#]|$)/i;

function decodeVerbatim(source: string): DecodedText {
  const sourceIndexes = Array.from(
    { length: source.length + 1 },
    (_, index) => index,
  );
  return { text: source, sourceIndexes };
}

function decodeBing(source: string): DecodedText | null {
  const decoded = source.startsWith(BING_PREFIX)
    ? decodeBase64Url(source.slice(BING_PREFIX.length))
    : null;
  return (
    decoded && {
      text: decoded.text,
      sourceIndexes: decoded.sourceIndexes.map(
        index => index + BING_PREFIX.length,
      ),
    }
  );
}

const DECODERS: Record<
  RedirectRule['encoding'],
  (source: string) => DecodedText | null
> = {
  percent: decodePercent,
  none: decodeVerbatim,
  base64url: decodeBase64Url,
  bing: decodeBing,
  proofpoint: source =>
    decodePercent(source.replace(/-/g, '%').replace(/_/g, '/')),
};

/** Decodes `source` once and adds the rule's default scheme when it starts with a host name. */
export function decodeTarget(
  source: string,
  rule: RedirectRule,
): DecodedText | null {
  const decoded = DECODERS[rule.encoding](source);
  if (
    decoded === null ||
    rule.defaultScheme === undefined ||
    !SCHEMELESS_URL_PATTERN.test(decoded.text)
  ) {
    return decoded;
  }
  const scheme = `${rule.defaultScheme}://`;
  return {
    text: scheme + decoded.text,
    sourceIndexes: Array.from(scheme, () => 0).concat(decoded.sourceIndexes),
  };
}
