import { formatCaption } from '../labels/formatCaption';
import { removeWhitespace } from '../text/words';
import type { Candidate, Label, Token } from '../types';

/** The `G-` of `G-482913` names the sender and is not typed in. */
const SENDER_PREFIX = /^(?:G|FB)-(?=\d{5,8}$)/;
const HYPHENATED_SIX_DIGITS = /^(\d{3})-(\d{3})$/;

/** A code to type in loses its sender prefix and grouping hyphen; an identifier keeps both. */
export function createCodeCandidate(token: Token, label?: Label): Candidate {
  const isSecret = !label || label.role === 'secret';
  const value = isSecret ? token.text.replace(SENDER_PREFIX, '') : token.text;
  const code = removeWhitespace(value);
  return {
    kind: 'confirmation',
    startIndex: token.endIndex - value.length,
    endIndex: token.endIndex,
    normalized: isSecret ? code.replace(HYPHENATED_SIX_DIGITS, '$1$2') : code,
    label: label ? formatCaption(label.text) : null,
  };
}
