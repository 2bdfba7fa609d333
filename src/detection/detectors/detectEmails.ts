import type { Candidate } from '../types';
import type { Link } from './findLinks';

const SCHEME = /^mailto:/i;
/** Rejects a package version (`react@19.3.0`), an image (`logo@2x.png`) and a masked address. */
const NOT_AN_ADDRESS = /\.(?:[^.]*\d[^.]*|.|png|jpe?g|svg|webp|pdf)$|\*|^git@/i;

export function detectEmails(links: Link[]): Candidate[] {
  return links
    .filter(
      link => link.schema === 'mailto:' && !NOT_AN_ADDRESS.test(link.text),
    )
    .map(link => {
      const address = link.text.replace(SCHEME, '');
      return {
        kind: 'email',
        startIndex: link.startIndex + link.text.length - address.length,
        endIndex: link.endIndex,
        normalized: address.toLowerCase(),
        label: null,
      };
    });
}
