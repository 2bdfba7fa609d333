import type { ZodType, ZodTypeDef } from 'zod/v3';

/** An entry of a rule file before validation. */
export type RuleEntry = Readonly<Record<string, unknown>>;

type RuleIndex<Rule> = (indexKey: string) => readonly Rule[];

const NO_RULES: readonly never[] = [];

function isRuleEntry(value: unknown): value is RuleEntry {
  return typeof value === 'object' && value !== null;
}

/**
 * Groups `entries` by index key and validates a group on its first lookup, so that a cold start
 * validates only the rules that one URL reaches. An entry that fails `schema` is skipped.
 */
export function createRuleIndex<Rule>(
  entries: readonly unknown[],
  schema: ZodType<Rule, ZodTypeDef, unknown>,
  getIndexKeys: (entry: RuleEntry) => readonly string[],
): RuleIndex<Rule> {
  const groups = new Map<string, { entries: RuleEntry[]; rules?: Rule[] }>();
  entries.filter(isRuleEntry).forEach(entry => {
    getIndexKeys(entry).forEach(indexKey => {
      const group = groups.get(indexKey);
      if (group === undefined) {
        groups.set(indexKey, { entries: [entry] });
      } else if (!group.entries.includes(entry)) {
        group.entries.push(entry);
      }
    });
  });

  return indexKey => {
    const group = groups.get(indexKey);
    if (group === undefined) {
      return NO_RULES;
    }
    group.rules ??= group.entries.flatMap(
      entry => schema.safeParse(entry).data ?? [],
    );
    return group.rules;
  };
}
