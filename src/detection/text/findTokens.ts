import type { Token } from '../types';
import { findSpans } from './spans';
import { LETTERS } from './words';

const GROUP_END = `(?![${LETTERS}\\d%]|[-/.,:]\\d)`;
const DIGIT_GROUPS = [
  '\\d(?: \\d){3,7}',
  '\\d\\d(?: \\d\\d){2,4}',
  '\\d{3,5}(?: \\d{3,5}){1,7}(?: \\d\\d?(?=\\n|$))?',
].join('|');
const MIXED_GROUPS = [
  '(?=[A-Z ]{0,13}\\d)[A-Z\\d]{4}(?: [A-Z\\d]{4}){2,5}',
  '(?=[A-Z]{0,3}\\d)[A-Z\\d]{4} (?=[A-Z]{0,3}\\d)[A-Z\\d]{4}',
  '(?=[A-Z]{0,2}\\d)[A-Z\\d]{3} (?=[A-Z]{0,2}\\d)[A-Z\\d]{3}',
  '(?<=: )[A-Z]{4} [A-Z]{4}(?=\\n|$)', // the whole value of a field
].join('|');
const HAS_DIGIT_OR_CAPITALS =
  '(?=[A-Za-z/_-]{0,24}\\d|[A-Z][A-Z-]{2}(?:[A-Z-]|\\.\\d{4}-))';
const PART = `[${LETTERS}\\d]+`;
const JOINER = `(?:${[
  '-\\n(?=[A-Z]{0,4}\\d)', // a value that wraps after a hyphen
  "[-/_](?![a-z']+ [a-z])", // not the punctuation of `482913-do not share`
  '[.,:](?=\\d)(?<=\\d.)', // between digits
  '\\.(?=\\d{4}-)(?<=[A-Z]{3}.)', // after a prefix: `ORD.3312-8841`
].join('|')})`;

const TOKEN = new RegExp(
  `\\b${HAS_DIGIT_OR_CAPITALS}(?:(?:${DIGIT_GROUPS}|${MIXED_GROUPS})${GROUP_END}|${PART}(?:${JOINER}${PART}){0,12})`,
  'g',
);

/** Finds the words that have a digit or are in capitals, with their groups (`508 113`). */
export function findTokens(text: string): Token[] {
  return findSpans(text, TOKEN);
}
