/** The forms of a host that rules are indexed and matched by. */
export interface Site {
  /** `www.amazon.co.uk` */
  host: string;
  /** `www.amazon.*`, or `host` when the suffix is neither `com` nor a country domain. */
  wildcardHost: string;
  /** `amazon` */
  name: string;
}

const COUNTRY_CODE_LENGTH = 2;
const COUNTRY_SECOND_LEVEL_LABELS = ['co', 'com'];

function getLastLabel(host: string): string {
  return host.slice(host.lastIndexOf('.') + 1);
}

/** `host` may also be a host pattern, whose `name` equals that of every host that it matches. */
export function parseSite(host: string): Site {
  const topLevelLabel = getLastLabel(host);
  const isCountryDomain = topLevelLabel.length === COUNTRY_CODE_LENGTH;
  let stem = host.slice(0, -topLevelLabel.length - 1);
  let name = getLastLabel(stem);
  if (isCountryDomain && COUNTRY_SECOND_LEVEL_LABELS.includes(name)) {
    stem = stem.slice(0, -name.length - 1);
    name = getLastLabel(stem);
  }
  const wildcardHost =
    isCountryDomain || topLevelLabel === 'com' ? `${stem}.*` : host;
  return { host, wildcardHost, name };
}

function matchesPattern(site: Site, pattern: string): boolean {
  const host = pattern.endsWith('*') ? site.wildcardHost : site.host;
  return (
    host.endsWith(pattern) &&
    (host.length === pattern.length ||
      host[host.length - pattern.length - 1] === '.')
  );
}

/** A pattern matches a host and its subdomains. Null `patterns` match every site. */
export function matchesHost(
  site: Site,
  patterns: readonly string[] | null,
): boolean {
  return (
    patterns === null || patterns.some(pattern => matchesPattern(site, pattern))
  );
}
