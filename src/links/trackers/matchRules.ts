import type { RuleSet } from '../rules/createRuleSet';
import type { Site } from '../rules/matchHost';
import type { ContextRule, ParamRule } from '../rules/ruleSchemas';
import type { Parameter } from '../syntax/parseParameters';

/** For each parameter of a list, the rule that removes it, if any. */
export type MatchedRules = readonly (ParamRule | ContextRule | undefined)[];

function matchesContext(
  rule: ContextRule,
  path: string,
  parameters: readonly Parameter[],
): boolean {
  const { path: pattern, alongside } = rule;
  return (
    (pattern === undefined || path.search(pattern) >= 0) &&
    (alongside === undefined ||
      parameters.some(({ key }) => alongside.includes(key)))
  );
}

/** `parameters` is one list, the query or the fragment. `path` excludes tracking segments. */
export function matchRules(
  parameters: readonly Parameter[],
  site: Site,
  path: string,
  rules: RuleSet,
): MatchedRules {
  // Evaluating each context once keeps the time linear in the parameter count.
  let contextResults: Map<ContextRule, boolean> | undefined;
  const isInContext = (rule: ContextRule) => {
    contextResults ??= new Map();
    const result =
      contextResults.get(rule) ?? matchesContext(rule, path, parameters);
    contextResults.set(rule, result);
    return result;
  };
  return parameters.map(
    ({ key }) =>
      rules.findParamRule(site, key) ??
      rules.findContextRules(site, key).find(isInContext),
  );
}
