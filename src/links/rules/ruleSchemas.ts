// Every cold start pays for this import. `zod` and `zod/mini` also evaluate all their locales.
import { z } from 'zod/v3';

/** Prefix rules are indexed by this many leading characters. */
export const MIN_PREFIX_LENGTH = 3;

const text = z.string().min(1);
const lowerCaseTexts = z.array(text.toLowerCase()).min(1);
const hosts = z
  .array(z.string().regex(/^(?:[a-z0-9-]+\.)+(?:[a-z]+|\*)$/))
  .min(1);

const regularExpression = text.transform((source, context) => {
  try {
    return new RegExp(source, 'g');
  } catch {
    context.addIssue({ code: 'custom', message: 'Invalid regular expression' });
    return z.NEVER;
  }
});

export const paramRuleSchema = z
  .object({
    family: text,
    match: z.enum(['exact', 'prefix']),
    key: text.toLowerCase(),
    hosts: hosts.nullable(),
  })
  .strict()
  .refine(
    rule => rule.match === 'exact' || rule.key.length >= MIN_PREFIX_LENGTH,
    `A prefix key needs at least ${MIN_PREFIX_LENGTH} characters`,
  );

export const contextRuleSchema = z
  .object({
    family: text,
    keys: lowerCaseTexts,
    hosts: hosts.nullable().default(null),
    path: regularExpression.optional(),
    alongside: lowerCaseTexts.optional(),
  })
  .strict()
  .refine(
    rule => rule.alongside !== undefined || (rule.hosts && rule.path),
    'A context rule needs alongside, or hosts and path',
  );

export const exceptionSchema = z
  .object({
    keep: z.enum(['url', 'keys']),
    hosts: hosts.nullable().default(null),
    contains: lowerCaseTexts.optional(),
    keys: lowerCaseTexts.optional(),
    reason: text,
  })
  .strict()
  .refine(
    rule => rule.keys !== undefined || (rule.keep === 'url' && rule.hosts),
    'An exception needs keys, or hosts when it keeps the URL',
  );

export const redirectRuleSchema = z
  .object({
    family: text,
    kind: z.enum(['redirect', 'securityRedirect']).default('redirect'),
    hosts,
    path: text.startsWith('/').toLowerCase(),
    target: z.union([
      z.enum(['segment', 'nextSegment', 'suffix', 'tail']),
      lowerCaseTexts,
    ]),
    after: text.optional(),
    encoding: z
      .enum(['percent', 'none', 'base64url', 'bing', 'proofpoint'])
      .default('percent'),
    defaultScheme: z.enum(['http', 'https']).optional(),
  })
  .strict();

export const pathRuleSchema = z
  .object({ family: text, name: text, hosts, pattern: regularExpression })
  .strict();

export type ParamRule = z.output<typeof paramRuleSchema>;
export type ContextRule = z.output<typeof contextRuleSchema>;
export type Exception = z.output<typeof exceptionSchema>;
export type RedirectRule = z.output<typeof redirectRuleSchema>;
export type PathRule = z.output<typeof pathRuleSchema>;
