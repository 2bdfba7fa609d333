import { createRuleIndex, type RuleEntry } from './createRuleIndex';
import { matchesHost, parseSite, type Site } from './matchHost';
import {
  contextRuleSchema,
  exceptionSchema,
  MIN_PREFIX_LENGTH,
  paramRuleSchema,
  pathRuleSchema,
  redirectRuleSchema,
  type ContextRule,
  type Exception,
  type ParamRule,
  type PathRule,
  type RedirectRule,
} from './ruleSchemas';

export interface RuleFiles {
  paramRules: readonly unknown[];
  contextRules: readonly unknown[];
  exceptions: readonly unknown[];
  redirectRules: readonly unknown[];
  pathRules: readonly unknown[];
}

/** Every lookup returns only rules whose hosts match `site`. `key` is in lower case. */
export interface RuleSet {
  findParamRule(site: Site, key: string): ParamRule | undefined;
  findContextRules(site: Site, key: string): readonly ContextRule[];
  /** The exceptions for `key` that list no hosts. */
  findGlobalExceptions(key: string): readonly Exception[];
  findSiteExceptions(site: Site): readonly Exception[];
  findRedirectRules(site: Site): readonly RedirectRule[];
  findPathRules(site: Site): readonly PathRule[];
}

function readStrings(field: unknown): string[] {
  return Array.isArray(field) ? field.map(String) : [];
}

function getSiteNames(entry: RuleEntry): string[] {
  return readStrings(entry.hosts).map(pattern => parseSite(pattern).name);
}

function getLowerCaseKeys(entry: RuleEntry): string[] {
  return readStrings(entry.keys).map(key => key.toLowerCase());
}

function getPrefixIndexKey(key: string): string {
  return `${key.slice(0, MIN_PREFIX_LENGTH)}*`;
}

function getParamIndexKeys(entry: RuleEntry): string[] {
  const key = String(entry.key).toLowerCase();
  return [entry.match === 'prefix' ? getPrefixIndexKey(key) : key];
}

function findMatch(
  rules: readonly ParamRule[],
  site: Site,
  key: string,
): ParamRule | undefined {
  return rules.length === 0
    ? undefined
    : rules.find(
        rule => key.startsWith(rule.key) && matchesHost(site, rule.hosts),
      );
}

function filterBySite<Rule extends { hosts: string[] | null }>(
  rules: readonly Rule[],
  site: Site,
): readonly Rule[] {
  return rules.length === 0
    ? rules
    : rules.filter(rule => matchesHost(site, rule.hosts));
}

export function createRuleSet(files: RuleFiles): RuleSet {
  const paramRules = createRuleIndex(
    files.paramRules,
    paramRuleSchema,
    getParamIndexKeys,
  );
  const contextRules = createRuleIndex(
    files.contextRules,
    contextRuleSchema,
    getLowerCaseKeys,
  );
  const globalExceptions = createRuleIndex(
    files.exceptions,
    exceptionSchema,
    entry => (entry.hosts ? [] : getLowerCaseKeys(entry)),
  );
  const siteExceptions = createRuleIndex(
    files.exceptions,
    exceptionSchema,
    getSiteNames,
  );
  const redirectRules = createRuleIndex(
    files.redirectRules,
    redirectRuleSchema,
    getSiteNames,
  );
  const pathRules = createRuleIndex(
    files.pathRules,
    pathRuleSchema,
    getSiteNames,
  );

  return {
    findParamRule: (site, key) =>
      findMatch(paramRules(key), site, key) ??
      findMatch(paramRules(getPrefixIndexKey(key)), site, key),
    findContextRules: (site, key) => filterBySite(contextRules(key), site),
    findGlobalExceptions: globalExceptions,
    findSiteExceptions: site => filterBySite(siteExceptions(site.name), site),
    findRedirectRules: site => filterBySite(redirectRules(site.name), site),
    findPathRules: site => filterBySite(pathRules(site.name), site),
  };
}
