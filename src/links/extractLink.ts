import { MAX_URL_LENGTH } from './limits';
import { parseUrl } from './syntax/parseUrl';
import { readEmbeddedUrl } from './syntax/readEmbeddedUrl';

export type LinkExtraction =
  | { status: 'found'; url: string }
  | { status: 'notLink' }
  | { status: 'tooLong' };

const NOT_LINK: LinkExtraction = { status: 'notLink' };
const TOO_LONG: LinkExtraction = { status: 'tooLong' };

/** Whitespace, and the zero-width and bidirectional marks that `trim` leaves. */
const PADDING_PATTERN = /[\s\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069]/;
const SCHEME_SEPARATOR = '://';
const HTTP_SCHEME_PATTERN = /(?:^|[^a-z0-9+])(https?)$/i;
const SCHEME_CONTEXT_LENGTH = ' https'.length;

// These limits bound the interpreted work on very large text.
const MAX_PADDING_LENGTH = 1_000;
const MAX_EMBEDDED_URL_COUNT = 10;
/** Leaves room for punctuation after a URL of the maximum length. */
const MAX_TOKEN_LENGTH = MAX_URL_LENGTH + MAX_PADDING_LENGTH;

function trimPadding(text: string): string {
  const trimmed = text.trim();
  const isPadding = (index: number) =>
    PADDING_PATTERN.test(trimmed.charAt(index));
  let start = 0;
  while (start < MAX_PADDING_LENGTH && isPadding(start)) {
    start += 1;
  }
  let end = trimmed.length;
  while (end > trimmed.length - MAX_PADDING_LENGTH && isPadding(end - 1)) {
    end -= 1;
  }
  return trimmed.slice(start, end);
}

function classifyCandidate(candidate: string): LinkExtraction {
  if (parseUrl(candidate.slice(0, MAX_URL_LENGTH)) === null) {
    return NOT_LINK;
  }
  if (candidate.length <= MAX_URL_LENGTH) {
    return { status: 'found', url: candidate };
  }
  // A substring search is much faster on megabytes than the URL pattern.
  return candidate.includes(' ') || candidate.includes('\n')
    ? NOT_LINK
    : TOO_LONG;
}

/** Accepts text that is exactly one absolute http(s) URL, ignoring invisible characters at its ends. */
export function extractCopiedLink(text: string): LinkExtraction {
  return classifyCandidate(trimPadding(text));
}

/** Accepts text that contains exactly one distinct http(s) URL, as in "Title https://…". */
export function extractSharedLink(text: string): LinkExtraction {
  const wholeText = extractCopiedLink(text);
  if (wholeText.status !== 'notLink') {
    return wholeText;
  }

  let httpUrl: string | undefined;
  let separatorIndex = text.indexOf(SCHEME_SEPARATOR);
  for (let urlCount = 1; separatorIndex >= 0; urlCount += 1) {
    const context = text.slice(
      Math.max(0, separatorIndex - SCHEME_CONTEXT_LENGTH),
      separatorIndex,
    );
    const httpScheme = HTTP_SCHEME_PATTERN.exec(context)?.[1];
    const start = separatorIndex - (httpScheme?.length ?? 0);
    // A URL of another scheme is read too, to skip any http(s) URL in its query.
    const url = readEmbeddedUrl(
      text.slice(start, start + MAX_TOKEN_LENGTH),
      text.charAt(start - 1),
    );
    if (httpScheme !== undefined) {
      if (httpUrl !== undefined && httpUrl !== url) {
        return NOT_LINK;
      }
      if (url.length > MAX_URL_LENGTH) {
        return classifyCandidate(url);
      }
      httpUrl = url;
    }
    if (urlCount > MAX_EMBEDDED_URL_COUNT) {
      return NOT_LINK;
    }
    separatorIndex = text.indexOf(SCHEME_SEPARATOR, start + url.length);
  }
  return httpUrl === undefined ? NOT_LINK : classifyCandidate(httpUrl);
}
