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
/** A missing space after a full stop (`done.Me too`), a product (`ASP.NET`) or a ticker (`0700.HK`). */
const NOT_A_HOST = /[a-z]\.[A-Z][a-z]+$|^[A-Z]{1,3}\.NET$|^\d+\.[A-Za-z]{2}$/;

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
    NOT_A_HOST.test(host) ||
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
