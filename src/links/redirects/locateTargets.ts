import type { TextRange } from '../../types/removal';
import type { RedirectRule } from '../rules/ruleSchemas';
import { parseQueryParameters } from '../syntax/parseParameters';
import type { ParsedUrl } from '../syntax/parseUrl';

// The first character of a match is the delimiter before the target.
const ENCODED_SEGMENT_PATTERN = /[/=:]https?(?::|%3a)%2f%2f[^/]*/i;
const NEXT_SEGMENT_PATTERN = /^\/[^/]+/;
const UNENCODED_URL_PATTERN = /[/=:]https?:\/\//i;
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

/** Searches the path from `searchStart`, which is negative when there is nothing to search. */
function locateInPath(
  { origin, path }: ParsedUrl,
  searchStart: number,
  pattern: RegExp,
): TextRange[] {
  const match = searchStart < 0 ? null : pattern.exec(path.slice(searchStart));
  if (match === null) {
    return [];
  }
  const matchStart = origin.length + searchStart + match.index;
  return [{ start: matchStart + 1, end: matchStart + match[0].length }];
}

function locateValues(
  parsedUrl: ParsedUrl,
  keys: readonly string[],
): TextRange[] {
  const parameters = parseQueryParameters(parsedUrl);
  return keys.flatMap(targetKey => {
    const parameter = parameters.find(({ key }) => key === targetKey);
    return parameter === undefined
      ? []
      : { start: parameter.valueStart ?? parameter.end, end: parameter.end };
  });
}

/** Returns the ranges of `url` that may hold the encoded target of `rule`, in order of preference. */
export function locateTargets(
  url: string,
  parsedUrl: ParsedUrl,
  rule: RedirectRule,
): TextRange[] {
  const { origin, path } = parsedUrl;
  if (!matchesPathPrefix(url, origin.length, rule.path)) {
    return [];
  }
  const searchStart = path.indexOf(rule.after ?? '');
  switch (rule.target) {
    case 'suffix':
      return [{ start: origin.length + rule.path.length, end: url.length }];
    case 'tail':
      return locateInPath(parsedUrl, searchStart, UNENCODED_URL_PATTERN).map(
        ({ start }) => ({ start, end: url.length }),
      );
    case 'segment':
      return locateInPath(parsedUrl, searchStart, ENCODED_SEGMENT_PATTERN);
    case 'nextSegment':
      return locateInPath(
        parsedUrl,
        rule.path.length - 1,
        NEXT_SEGMENT_PATTERN,
      );
    default:
      return locateValues(parsedUrl, rule.target);
  }
}
