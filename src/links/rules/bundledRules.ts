import contextRules from './contextRules.json';
import { createRuleSet } from './createRuleSet';
import exceptions from './exceptions.json';
import paramRules from './paramRules.json';
import pathRules from './pathRules.json';
import redirectRules from './redirectRules.json';

export const bundledRules = createRuleSet({
  paramRules,
  contextRules,
  exceptions,
  redirectRules,
  pathRules,
});
