import type { RuleSet } from '../rules/createRuleSet';
import type { Site } from '../rules/matchHost';
import type { Exception } from '../rules/ruleSchemas';
import type { Parameter } from '../syntax/parseParameters';

/** Returns the exceptions of `site` and the global exceptions that name one of `parameters`. */
export function findExceptions(
  site: Site,
  parameters: readonly Parameter[],
  rules: RuleSet,
): Exception[] {
  const exceptions = rules.findSiteExceptions(site).slice();
  parameters.forEach(({ key }) => {
    rules.findGlobalExceptions(key).forEach(exception => {
      if (!exceptions.includes(exception)) {
        exceptions.push(exception);
      }
    });
  });
  return exceptions;
}

/**
 * Returns the `exceptions` whose `contains` condition holds. `untrackedText` must exclude all text
 * that a rule removes, so that a condition has the same value for the cleaned URL.
 */
export function filterByCondition(
  exceptions: readonly Exception[],
  untrackedText: string,
): Exception[] {
  const text = untrackedText.toLowerCase();
  return exceptions.filter(
    ({ contains }) => contains?.some(part => text.includes(part)) ?? true,
  );
}

export function keepsUrl(
  { keep, keys }: Exception,
  query: readonly Parameter[],
): boolean {
  return (
    keep === 'url' &&
    (keys === undefined || query.some(({ key }) => keys.includes(key)))
  );
}

export function keepsKey({ keep, keys }: Exception, key: string): boolean {
  return keep === 'keys' && keys !== undefined && keys.includes(key);
}
