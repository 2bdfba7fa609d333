import { createRuleSet } from './createRuleSet';
import { parseSite } from './matchHost';

const SITE = parseSite('www.a.example');
const RULE = { family: 'Valid', match: 'exact', key: 'Click', hosts: null };

function createRules(files) {
  return createRuleSet({
    paramRules: [],
    contextRules: [],
    exceptions: [],
    redirectRules: [],
    pathRules: [],
    ...files,
  });
}

test.each([
  ['null', null],
  ['a string', 'click'],
  ['an empty object', {}],
  ['an empty family', { ...RULE, family: '' }],
  ['an unknown match mode', { ...RULE, family: 'Bad', match: 'regex' }],
  ['a numeric key', { ...RULE, family: 'Bad', key: 7 }],
  ['missing hosts', { ...RULE, family: 'Bad', hosts: undefined }],
  ['hosts as a string', { ...RULE, family: 'Bad', hosts: 'a.example' }],
  ['an unknown field', { ...RULE, family: 'Bad', host: 'b.example' }],
])('skips a parameter rule that is or has %s', (_, malformedRule) => {
  const rules = createRules({ paramRules: [malformedRule, RULE] });
  expect(rules.findParamRule(SITE, 'click').family).toBe('Valid');
});

test('skips a prefix that would match too many keys', () => {
  const rules = createRules({
    paramRules: [{ ...RULE, match: 'prefix', key: 'c' }],
  });
  expect(rules.findParamRule(SITE, 'c')).toBeUndefined();
});

test('skips a path rule with an invalid pattern', () => {
  const rule = { family: 'A', name: 'ID', hosts: ['a.example'], pattern: '/a' };
  const rules = createRules({ pathRules: [{ ...rule, pattern: '(' }, rule] });
  expect(rules.findPathRules(SITE)).toEqual([{ ...rule, pattern: /\/a/g }]);
});

test('skips a context rule that has no condition', () => {
  const rules = createRules({ contextRules: [{ family: 'A', keys: ['s'] }] });
  expect(rules.findContextRules(SITE, 's')).toEqual([]);
});

test('prefers an exact rule to a prefix rule', () => {
  const prefixRule = { ...RULE, family: 'Prefix', match: 'prefix', key: 'cli' };
  const rules = createRules({ paramRules: [prefixRule, RULE] });
  expect(rules.findParamRule(SITE, 'click').family).toBe('Valid');
  expect(rules.findParamRule(SITE, 'clicks').family).toBe('Prefix');
});
