import type { Removal } from '../types/removal';
import { deleteRanges, groupDeletions, type Deletion } from './deletions';
import { MAX_REDIRECT_DEPTH, MAX_URL_LENGTH } from './limits';
import { mapRedirectDeletions } from './redirects/mapRedirectDeletions';
import { unwrapRedirect } from './redirects/unwrapRedirect';
import { bundledRules } from './rules/bundledRules';
import { parseSite } from './rules/matchHost';
import { parseUrl, type ParsedUrl } from './syntax/parseUrl';
import { findTrackerDeletions } from './trackers/findTrackerDeletions';

export interface CleanUrlResult {
  cleaned: string;
  /** The names of `removals`. */
  removedParams: string[];
  /** One removal per distinct name, in order of appearance. */
  removals: Removal[];
}

/** Returns null when `url` nests more wrappers than `remainingDepth`. */
function cleanParsedUrl(
  url: string,
  parsedUrl: ParsedUrl,
  remainingDepth: number,
): { cleaned: string; deletions: Deletion[] } | null {
  const site = parseSite(parsedUrl.host);
  const redirectRules = bundledRules.findRedirectRules(site);
  const redirect = unwrapRedirect(url, parsedUrl, redirectRules);
  if (redirect === null) {
    const deletions = findTrackerDeletions(url, parsedUrl, site, bundledRules);
    return { cleaned: deleteRanges(url, deletions), deletions };
  }
  if (redirect === 'unreadable') {
    // A wrapper may need any of its parameters to redirect.
    return { cleaned: url, deletions: [] };
  }
  if (remainingDepth === 0) {
    return null;
  }
  const { target, parsedTarget } = redirect;
  const result = cleanParsedUrl(target.text, parsedTarget, remainingDepth - 1);
  return (
    result && {
      cleaned: result.cleaned,
      deletions: mapRedirectDeletions(url, redirect, result.deletions),
    }
  );
}

/**
 * Unwraps known redirects and removes tracking parameters and path segments, leaving every other
 * character as it is. Text that is not one http(s) URL within the limits is returned unchanged.
 */
export function cleanUrl(url: string): CleanUrlResult {
  const parsedUrl = url.length <= MAX_URL_LENGTH ? parseUrl(url) : null;
  const result =
    parsedUrl && cleanParsedUrl(url, parsedUrl, MAX_REDIRECT_DEPTH);
  if (result === null || result.deletions.length === 0) {
    return { cleaned: url, removedParams: [], removals: [] };
  }
  const removals = groupDeletions(result.deletions);
  return {
    cleaned: result.cleaned,
    removedParams: removals.map(removal => removal.name),
    removals,
  };
}
