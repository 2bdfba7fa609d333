import { cleanUrl } from '../cleanUrl';
import { MAX_NAME_LENGTH } from '../limits';
import { bundledRules } from './bundledRules';
import contextRules from './contextRules.json';
import exceptions from './exceptions.json';
import { parseSite } from './matchHost';
import paramRules from './paramRules.json';
import pathRules from './pathRules.json';
import redirectRules from './redirectRules.json';
import {
  contextRuleSchema,
  exceptionSchema,
  paramRuleSchema,
  pathRuleSchema,
  redirectRuleSchema,
} from './ruleSchemas';

/** Returns one `[rule, host]` pair per host pattern, with a host that the pattern matches. */
function expandHosts(rules) {
  return rules.flatMap(rule =>
    (rule.hosts ?? ['a.example']).map(pattern => [
      rule,
      pattern.replace('*', 'co.uk'),
    ]),
  );
}

test.each([
  ['parameter rule', paramRules, paramRuleSchema],
  ['context rule', contextRules, contextRuleSchema],
  ['exception', exceptions, exceptionSchema],
  ['redirect rule', redirectRules, redirectRuleSchema],
  ['path rule', pathRules, pathRuleSchema],
])('every %s is valid', (_, rules, schema) => {
  expect(rules.filter(rule => !schema.safeParse(rule).success)).toEqual([]);
});

test('every parameter rule is the one that applies on each of its hosts', () => {
  const shadowedRules = expandHosts(paramRules).filter(([rule, host]) => {
    const key = rule.key.toLowerCase();
    const appliedRule = bundledRules.findParamRule(parseSite(host), key);
    return appliedRule?.family !== rule.family || appliedRule.key !== key;
  });
  expect(shadowedRules).toEqual([]);
});

test('no parameter rule is cancelled on every page of a host', () => {
  const cancelledRules = expandHosts(paramRules).filter(([rule, host]) => {
    const url = `https://${host}/?${rule.key}=1`;
    return cleanUrl(url).cleaned === url;
  });
  expect(cancelledRules).toEqual([]);
});

test('no context rule repeats a parameter rule', () => {
  const repeatedRules = expandHosts(contextRules).filter(([rule, host]) =>
    rule.keys.some(key =>
      bundledRules.findParamRule(parseSite(host), key.toLowerCase()),
    ),
  );
  expect(repeatedRules).toEqual([]);
});

test('every context rule belongs to a listed family', () => {
  const families = paramRules.map(rule => rule.family);
  expect(contextRules.filter(rule => !families.includes(rule.family))).toEqual(
    [],
  );
});

test('every query redirect unwraps under its own name', () => {
  const queryRules = redirectRules.filter(
    rule => Array.isArray(rule.target) && rule.encoding === undefined,
  );
  const failingRules = expandHosts(queryRules).filter(([rule, host]) => {
    const url = `https://${host}${rule.path}?${rule.target[0]}=https%3A%2F%2Fa.example`;
    const { cleaned, removedParams } = cleanUrl(url);
    return (
      cleaned !== 'https://a.example' ||
      removedParams[0] !== `${rule.family} redirect`
    );
  });
  expect(failingRules).toEqual([]);
});

test('every redirect name fits without truncation', () => {
  const longNames = redirectRules
    .map(rule => `${rule.family} redirect`)
    .filter(name => name.length > MAX_NAME_LENGTH);
  expect(longNames).toEqual([]);
});
