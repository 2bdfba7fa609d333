import type { TextRange } from '../../types/removal';
import { decodePercent } from './decodePercent';
import type { ParsedUrl } from './parseUrl';

/** One `&`-separated component, possibly empty. Its range excludes the separators. */
export interface Parameter extends TextRange {
  /** The percent-decoded key. */
  name: string;
  /** `name` in lower case. */
  key: string;
  /** The index after `=`, or null when there is no `=`. */
  valueStart: number | null;
}

const TEXT_DIRECTIVE = ':~:';
/** A first key with `/` or `?` is an application route, as in `#/inbox?id=4`. */
const FRAGMENT_LIST_PATTERN = /^[^=/?]*=/;

/** `offset` is the index of `list` in the URL. */
function parseList(list: string, offset: number): Parameter[] {
  let start = offset;
  return list.split('&').map(component => {
    const equalsIndex = component.indexOf('=');
    const rawName =
      equalsIndex < 0 ? component : component.slice(0, equalsIndex);
    const name = rawName.includes('%') ? decodePercent(rawName).text : rawName;
    const parameter = {
      name,
      key: name.toLowerCase(),
      start,
      valueStart: equalsIndex < 0 ? null : start + equalsIndex + 1,
      end: start + component.length,
    };
    start = parameter.end + 1;
    return parameter;
  });
}

export function parseQueryParameters(url: ParsedUrl): Parameter[] {
  if (url.query === '') {
    return [];
  }
  return parseList(url.query.slice(1), url.origin.length + url.path.length + 1);
}

/** Parses a fragment of the form `#key=value&…`, up to any text directive (`:~:text=`). */
export function parseFragmentParameters(url: ParsedUrl): Parameter[] {
  const { origin, path, query, fragment } = url;
  if (!FRAGMENT_LIST_PATTERN.test(fragment)) {
    return [];
  }
  const directiveIndex = fragment.indexOf(TEXT_DIRECTIVE);
  const list = fragment.slice(
    1,
    directiveIndex < 0 ? undefined : directiveIndex,
  );
  return parseList(list, origin.length + path.length + query.length + 1);
}
