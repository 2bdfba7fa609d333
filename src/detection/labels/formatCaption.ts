import { parseSet } from '../text/words';

const ACRONYMS = parseSet('id, pin, otp, pnr, rma, tan, utr, rrn, pcn, po');
const EXPANSIONS = new Map([
  ['#', 'number'],
  ['no', 'number'],
  ['nr', 'number'],
  ['num', 'number'],
  ['nbr', 'number'],
  ['conf', 'confirmation'],
  ['res', 'reservation'],
  ['txn', 'transaction'],
  ['codes', 'code'],
  ['numbers', 'number'],
]);

/** Turns a label as written (`ORDER NO`, `Res#`) into a caption (`Order number`). */
export function formatCaption(labelText: string): string {
  const words = (labelText.toLowerCase().match(/#|[^ .#]+/g) ?? []).map(word =>
    ACRONYMS.has(word) ? word.toUpperCase() : EXPANSIONS.get(word) ?? word,
  );
  const caption = [...new Set(words)].join(' ').replace('code number', 'code');
  return caption.charAt(0).toUpperCase() + caption.slice(1);
}
