import { cleanUrl } from '../../links/cleanUrl';
import {
  SECOND_LEVEL_LABELS,
  UNAMBIGUOUS_DOMAINS,
} from '../tables/topLevelDomains';
import { getTextBefore, matchAt } from '../text/spans';
import type { Candidate } from '../types';
import type { Link } from './findLinks';

const SOURCE_CODE_AFTER = /\(| ?=|@/y;
const INVITATION_BEFORE =
  /\b(?:visit|go to|(?:book|order|more|online|us) at|website:?|web:)\s$/i;
const KNOWN_NON_HOSTS = [
  /[a-z]\.[A-Z][a-z]+$/, // missing space: `done.Me too`
  /^[A-Z]{1,3}\.NET$/, // product: `ASP.NET`
  /^\d+\.[A-Za-z]{2}$/, // ticker: `0700.HK`
  /^(?:com|org)\./, // package name: `com.example.app`
];
const BRAND_NAME = /^[A-Z][a-z]+\.[a-z]+$/;

function isBareDomainLink(text: string, link: Link): boolean {
  const [host = '', path] = link.text.split('/');
  const [topLevelLabel = '', secondLevelLabel = ''] = host
    .toLowerCase()
    .split('.')
    .reverse();
  if (
    /^www\./i.test(host) ||
    INVITATION_BEFORE.test(getTextBefore(text, link.startIndex))
  ) {
    return true;
  }
  if (
    KNOWN_NON_HOSTS.some(pattern => pattern.test(host)) ||
    matchAt(text, link.endIndex, SOURCE_CODE_AFTER) !== ''
  ) {
    return false;
  }
  return (
    Boolean(path) ||
    SECOND_LEVEL_LABELS.has(secondLevelLabel) ||
    (UNAMBIGUOUS_DOMAINS.has(topLevelLabel) && !BRAND_NAME.test(host))
  );
}

function addScheme(link: Link): string {
  if (link.schema !== '') {
    return link.schema + link.text.slice(link.schema.length);
  }
  return `https://${link.text.replace(/^[^/?#]+/, host => host.toLowerCase())}`;
}

export function detectUrls(text: string, links: Link[]): Candidate[] {
  return links
    .filter(
      link =>
        link.schema.startsWith('http') ||
        (link.schema === '' && isBareDomainLink(text, link)),
    )
    .map(link => ({
      kind: 'url',
      startIndex: link.startIndex,
      endIndex: link.endIndex,
      normalized: cleanUrl(addScheme(link)).cleaned,
      label: null,
    }));
}
