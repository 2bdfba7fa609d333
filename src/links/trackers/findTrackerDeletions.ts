import { deleteRanges, type Deletion } from '../deletions';
import type { RuleSet } from '../rules/createRuleSet';
import type { Site } from '../rules/matchHost';
import type { Exception } from '../rules/ruleSchemas';
import {
  parseFragmentParameters,
  parseQueryParameters,
  type Parameter,
} from '../syntax/parseParameters';
import type { ParsedUrl } from '../syntax/parseUrl';
import { createParameterDeletions } from './createParameterDeletions';
import {
  filterByCondition,
  findExceptions,
  keepsKey,
  keepsUrl,
} from './exceptions';
import { findPathDeletions } from './findPathDeletions';
import { matchRules, type MatchedRules } from './matchRules';

function getUntrackedQuery(
  url: string,
  query: readonly Parameter[],
  queryRules: MatchedRules,
): string {
  return query
    .map(({ start, end }, index) =>
      queryRules[index] ? '' : `&${url.slice(start, end)}`,
    )
    .join('');
}

function applyExceptions(
  parameters: readonly Parameter[],
  matchedRules: MatchedRules,
  exceptions: readonly Exception[],
): MatchedRules {
  return exceptions.length === 0
    ? matchedRules
    : parameters.map(({ key }, index) =>
        exceptions.some(exception => keepsKey(exception, key))
          ? undefined
          : matchedRules[index],
      );
}

/** Returns the tracking path segments and parameters of `url` that no exception keeps, in order. */
export function findTrackerDeletions(
  url: string,
  parsedUrl: ParsedUrl,
  site: Site,
  rules: RuleSet,
): Deletion[] {
  const pathDeletions = findPathDeletions(parsedUrl, rules.findPathRules(site));
  const { origin, path } = parsedUrl;
  const untrackedPath =
    pathDeletions.length === 0
      ? path
      : deleteRanges(origin + path, pathDeletions).slice(origin.length);
  const query = parseQueryParameters(parsedUrl);
  const queryRules = matchRules(query, site, untrackedPath, rules);
  const fragment = parseFragmentParameters(parsedUrl);
  // A fragment component without a value is an anchor.
  const fragmentRules = matchRules(fragment, site, untrackedPath, rules).map(
    (rule, index) => (fragment[index]?.valueStart === null ? undefined : rule),
  );
  if (
    pathDeletions.length === 0 &&
    !queryRules.some(Boolean) &&
    !fragmentRules.some(Boolean)
  ) {
    return [];
  }

  let exceptions = findExceptions(site, query.concat(fragment), rules);
  if (exceptions.some(({ contains }) => contains !== undefined)) {
    exceptions = filterByCondition(
      exceptions,
      untrackedPath + getUntrackedQuery(url, query, queryRules),
    );
  }
  if (exceptions.some(exception => keepsUrl(exception, query))) {
    return [];
  }
  return pathDeletions.concat(
    createParameterDeletions(
      url,
      query,
      applyExceptions(query, queryRules, exceptions),
    ),
    createParameterDeletions(
      url,
      fragment,
      applyExceptions(fragment, fragmentRules, exceptions),
    ),
  );
}
