import type { TextRange } from '../../types/removal';
import type { RedirectRule } from '../rules/ruleSchemas';
import type { DecodedText } from '../syntax/decodedText';
import { parseUrl, type ParsedUrl } from '../syntax/parseUrl';
import { decodeTarget } from './decodeTarget';
import { locateTargets } from './locateTargets';

export interface Redirect {
  rule: RedirectRule;
  target: DecodedText;
  parsedTarget: ParsedUrl;
  /** The index of the encoded target in the wrapper. */
  targetStart: number;
}

function readRedirect(
  url: string,
  { fragment }: ParsedUrl,
  rule: RedirectRule,
  { start, end }: TextRange,
): Redirect | null {
  const decoded = decodeTarget(url.slice(start, end), rule);
  if (decoded === null) {
    return null;
  }
  // A fragment that directly follows the target belongs to it.
  const inheritsFragment = url[end] === '#' && !decoded.text.includes('#');
  const text = inheritsFragment ? decoded.text + fragment : decoded.text;
  const parsedTarget = parseUrl(text);
  const target = { text, anchors: decoded.anchors };
  return parsedTarget && { rule, target, parsedTarget, targetStart: start };
}

/**
 * Returns the redirect of the first rule that yields an http(s) target, `'unreadable'` when `url`
 * is a wrapper around anything else, and null when `url` is not a wrapper.
 */
export function unwrapRedirect(
  url: string,
  parsedUrl: ParsedUrl,
  rules: readonly RedirectRule[],
): Redirect | 'unreadable' | null {
  let isWrapper = false;
  for (const rule of rules) {
    for (const range of locateTargets(url, parsedUrl, rule)) {
      const redirect = readRedirect(url, parsedUrl, rule, range);
      if (redirect !== null) {
        return redirect;
      }
      isWrapper = true;
    }
  }
  return isWrapper ? 'unreadable' : null;
}
