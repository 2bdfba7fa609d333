import paramRules from './rules/paramRules.json';

export interface TrackerFamily {
  name: string;
  /** In lower case. A prefix key ends with `*`. */
  keys: string[];
  hosts: string[];
  /** True when at least one rule of the family applies on every site. */
  isGlobal: boolean;
}

let families: TrackerFamily[] | undefined;

function createFamily(name: string, rules: typeof paramRules): TrackerFamily {
  const keys = rules.map(({ key, match }) =>
    (match === 'prefix' ? `${key}*` : key).toLowerCase(),
  );
  return {
    name,
    keys: Array.from(new Set(keys)),
    hosts: Array.from(new Set(rules.flatMap(rule => rule.hosts ?? []))),
    isGlobal: rules.some(rule => rule.hosts === null),
  };
}

/** Relies on the type check of the JSON file: validating every rule would delay the screen. */
function loadFamilies(): TrackerFamily[] {
  const rulesByFamily = new Map<string, typeof paramRules>();
  paramRules.forEach(rule => {
    const rules = rulesByFamily.get(rule.family) ?? [];
    rules.push(rule);
    rulesByFamily.set(rule.family, rules);
  });
  return Array.from(rulesByFamily, ([name, rules]) =>
    createFamily(name, rules),
  ).sort((left, right) =>
    left.name.toLowerCase() < right.name.toLowerCase() ? -1 : 1,
  );
}

/** Returns one entry per family of the bundled parameter rules, sorted by name ignoring case. */
export function listTrackerFamilies(): TrackerFamily[] {
  families ??= loadFamilies();
  return families;
}
