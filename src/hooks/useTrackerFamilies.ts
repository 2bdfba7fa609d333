import { useMemo } from 'react';
import {
  listTrackerFamilies,
  type TrackerFamily,
} from '../links/listTrackerFamilies';
import { foldSearchText } from '../utils/searchText';

/** These lead their section. The rest follow by name. */
const BEST_KNOWN_NAMES = [
  'Campaign tags',
  'Google Ads',
  'Google Analytics',
  'Facebook',
  'Instagram',
  'TikTok',
  'Microsoft Ads',
  'Mailchimp',
  'HubSpot',
  'YouTube',
  'Amazon',
  'Spotify',
  'X (Twitter)',
  'LinkedIn',
  'Reddit',
];

function getRank({ name }: TrackerFamily): number {
  const index = BEST_KNOWN_NAMES.indexOf(name);
  return index === -1 ? BEST_KNOWN_NAMES.length : index;
}

/** `utm_source` matches the prefix key `utm_*`, as the cleaner would match it. */
function matchesTerm(family: TrackerFamily, term: string): boolean {
  const { name, keys, hosts } = family;
  return (
    foldSearchText([name, ...keys, ...hosts].join('\n')).includes(term) ||
    keys.some(
      key =>
        key.endsWith('*') && term.startsWith(foldSearchText(key.slice(0, -1))),
    )
  );
}

/** The families that match every term, with those that apply on every site first. */
export function useTrackerFamilies(searchTerms: string[]): TrackerFamily[] {
  return useMemo(
    () =>
      listTrackerFamilies()
        .filter(family => searchTerms.every(term => matchesTerm(family, term)))
        .sort(
          (left, right) =>
            Number(right.isGlobal) - Number(left.isGlobal) ||
            getRank(left) - getRank(right),
        ),
    [searchTerms],
  );
}
