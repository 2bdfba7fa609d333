import type { Candidate, LabelRole, Screen } from '../types';
import { createCodeCandidate } from './createCodeCandidate';

const CODE_ROLES: LabelRole[] = ['secret', 'reference', 'subject'];

export function detectLabeledCodes(screen: Screen): Candidate[] {
  return [...screen.labeledTokens.values()]
    .filter(token => CODE_ROLES.includes(token.label.role))
    .map(token => createCodeCandidate(token, token.label));
}
