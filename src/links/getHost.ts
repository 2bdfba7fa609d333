import { parseUrl } from './syntax/parseUrl';

/** Returns the lower-case host without userinfo or port, or '' when `url` is not an http(s) URL. */
export function getHost(url: string): string {
  return parseUrl(url)?.host ?? '';
}
