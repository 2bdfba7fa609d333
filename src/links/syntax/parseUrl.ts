/** A URL split without normalization: `origin + path + query + fragment` is the input. */
export interface ParsedUrl {
  /** The scheme and the authority. */
  origin: string;
  /** Lower case, without userinfo, port or trailing dot. */
  host: string;
  path: string;
  /** Includes the leading `?`. */
  query: string;
  /** Includes the leading `#`. */
  fragment: string;
}

// Each component starts with a delimiter that the previous one excludes, so matching is linear.
// A backslash ends the authority, as it does in browsers.
const URL_PATTERN =
  // eslint-disable-next-line no-control-regex
  /^([Hh][Tt][Tt][Pp][Ss]?:\/\/([^\x00-\x20\s/\\?#]+))([/\\][^\x00-\x20\s?#]*)?(\?[^\x00-\x20\s#]*)?(#[^\x00-\x20\s]*)?$/;

function parseHost(authority: string): string {
  const hostAndPort = authority.slice(authority.lastIndexOf('@') + 1);
  const portIndex = hostAndPort.indexOf(':', hostAndPort.indexOf(']') + 1);
  const host = portIndex < 0 ? hostAndPort : hostAndPort.slice(0, portIndex);
  return (host.endsWith('.') ? host.slice(0, -1) : host).toLowerCase();
}

/** Returns null unless `text` is one absolute http(s) URL with no whitespace or control character. */
export function parseUrl(text: string): ParsedUrl | null {
  const match = URL_PATTERN.exec(text);
  if (match === null) {
    return null;
  }
  const host = parseHost(match[2] ?? '');
  if (host === '') {
    return null;
  }
  return {
    origin: match[1] ?? '',
    host,
    path: match[3] ?? '',
    query: match[4] ?? '',
    fragment: match[5] ?? '',
  };
}
