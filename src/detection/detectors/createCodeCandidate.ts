import { removeWhitespace } from '../text/words';
import type { Candidate, Token } from '../types';

/** The `G-` of `G-482913` names the sender and is not typed in. */
const SENDER_PREFIX = /^(?:G|FB)-(?=\d{5,8}$)/;
const HYPHENATED_SIX_DIGITS = /^(\d{3})-(\d{3})$/;

export function createCodeCandidate(
  token: Token,
  label: string | null,
): Candidate {
  const code = token.text.replace(SENDER_PREFIX, '');
  return {
    kind: 'confirmation',
    startIndex: token.endIndex - code.length,
    endIndex: token.endIndex,
    normalized: removeWhitespace(code).replace(HYPHENATED_SIX_DIGITS, '$1$2'),
    label,
  };
}
