import type { TextRange } from '../../types/removal';
import type { RedirectRule } from '../rules/ruleSchemas';
import { parseQueryParameters } from '../syntax/parseParameters';
import type { ParsedUrl } from '../syntax/parseUrl';

const ENCODED_SEGMENT_PATTERN = /[/=:]https?(?::|%3a)%2f%2f[^/]*/i;
const ALPHANUMERIC_PAIR_PATTERN = /^[a-z0-9]{2}$/i;

/** `/url` matches `/url?q=` and `/url/`, but not `/urlshortener`. */
function matchesPathPrefix(url: string, start: number, prefix: string) {
  const end = start + prefix.length;
  return (
    prefix === '/' ||
    (url.slice(start, end).toLowerCase() === prefix &&
      !ALPHANUMERIC_PAIR_PATTERN.test(url.slice(end - 1, end + 1)))
  );
}

/** Returns the ranges of `url` that may hold the encoded target of `rule`, in order of preference. */
export function locateTargets(
  url: string,
  parsedUrl: ParsedUrl,
  rule: RedirectRule,
): TextRange[] {
  const pathStart = parsedUrl.origin.length;
  if (!matchesPathPrefix(url, pathStart, rule.path)) {
    return [];
  }
  if (rule.target === 'suffix') {
    return [{ start: pathStart + rule.path.length, end: url.length }];
  }
  if (rule.target === 'segment') {
    const match = ENCODED_SEGMENT_PATTERN.exec(parsedUrl.path);
    if (match === null) {
      return [];
    }
    const matchStart = pathStart + match.index;
    return [{ start: matchStart + 1, end: matchStart + match[0].length }];
  }
  const parameters = parseQueryParameters(parsedUrl);
  return rule.target.flatMap(targetKey => {
    const parameter = parameters.find(({ key }) => key === targetKey);
    return parameter === undefined
      ? []
      : { start: parameter.valueStart ?? parameter.end, end: parameter.end };
  });
}
