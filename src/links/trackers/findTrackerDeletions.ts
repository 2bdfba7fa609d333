import { deleteRanges, type Deletion } from '../deletions';
import type { RuleSet } from '../rules/createRuleSet';
import type { Site } from '../rules/matchHost';
import type { Exception, ParamRule } from '../rules/ruleSchemas';
import {
  parseFragmentParameters,
  parseQueryParameters,
  type Parameter,
} from '../syntax/parseParameters';
import type { ParsedUrl } from '../syntax/parseUrl';
import { createParameterDeletions } from './createParameterDeletions';
import { findPathDeletions } from './findPathDeletions';

/**
 * Returns a memoized test of an exception's `contains` condition. `getText` must return only text
 * that no rule removes, so that the condition has the same value for the cleaned URL.
 */
function createConditionTest(
  getText: () => string,
): (exception: Exception) => boolean {
  let text: string | undefined;
  let results: Map<Exception, boolean> | undefined;
  return exception => {
    if (exception.contains === undefined) {
      return true;
    }
    results ??= new Map();
    let result = results.get(exception);
    if (result === undefined) {
      const lowerCaseText = (text ??= getText().toLowerCase());
      result = exception.contains.some(part => lowerCaseText.includes(part));
      results.set(exception, result);
    }
    return result;
  };
}

/** Returns the tracking path segments and parameters of `url` that no exception keeps, in order. */
export function findTrackerDeletions(
  url: string,
  parsedUrl: ParsedUrl,
  site: Site,
  rules: RuleSet,
): Deletion[] {
  const { origin, path } = parsedUrl;
  const query = parseQueryParameters(parsedUrl);
  const fragment = parseFragmentParameters(parsedUrl);
  const pathDeletions = findPathDeletions(path, rules.findPathRules(site));
  const queryRules = query.map(({ key }) => rules.findParamRule(site, key));
  // A fragment component without a value is an anchor.
  const fragmentRules = fragment.map(({ key, valueStart }) =>
    valueStart === null ? undefined : rules.findParamRule(site, key),
  );
  if (
    pathDeletions.length === 0 &&
    !queryRules.some(Boolean) &&
    !fragmentRules.some(Boolean)
  ) {
    return [];
  }

  const meetsCondition = createConditionTest(() =>
    [
      deleteRanges(path, pathDeletions),
      ...query
        .filter((_, index) => queryRules[index] === undefined)
        .map(({ start, end }) => url.slice(start, end)),
    ].join('&'),
  );
  const hasException = (key: string, keep: Exception['keep']) =>
    rules
      .findKeyExceptions(site, key)
      .some(exception => exception.keep === keep && meetsCondition(exception));
  if (
    rules.findSiteExceptions(site).some(meetsCondition) ||
    query.some(({ key }) => hasException(key, 'url'))
  ) {
    return [];
  }

  const findListDeletions = (
    parameters: Parameter[],
    matchedRules: (ParamRule | undefined)[],
  ) =>
    createParameterDeletions(
      url,
      parameters,
      parameters.map(({ key }, index) =>
        matchedRules[index] && !hasException(key, 'keys')
          ? matchedRules[index]
          : undefined,
      ),
    );
  return pathDeletions
    .map(deletion => ({
      ...deletion,
      start: origin.length + deletion.start,
      end: origin.length + deletion.end,
    }))
    .concat(
      findListDeletions(query, queryRules),
      findListDeletions(fragment, fragmentRules),
    );
}
