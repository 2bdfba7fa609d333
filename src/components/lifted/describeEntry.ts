import type { LiftedEntry, LinkSource } from '../../types/history';
import { getCopyText } from '../../usecases/quickActions';
import { KIND_NAMES } from '../../utils/kindNames';
import { KIND_PRESENTATION } from './kindPresentation';

export const SOURCE_NAMES: Record<LinkSource, string> = {
  clipboard: 'Clipboard',
  share: 'Shared',
};

const URL_PREFIX = /^https?:\/\/(www\.)?/i;

/** More than a row can show. It keeps a very long URL out of layout and screen readers. */
const MAX_URL_TITLE_LENGTH = 120;

/** A tracking number keeps the groups that it was printed in, unless a misread was corrected. */
function getDisplayText(entry: LiftedEntry): string {
  const isGrouped =
    entry.type === 'item' &&
    entry.kind === 'tracking' &&
    entry.value.replaceAll(' ', '') === entry.normalized;
  return isGrouped ? entry.value : getCopyText(entry);
}

/** What a row shows for `entry`. */
export function describeEntry(entry: LiftedEntry) {
  const kind = entry.type === 'link' ? 'url' : entry.kind;
  const { icon, color } = KIND_PRESENTATION[kind];
  const text = getDisplayText(entry);
  const isUrl = kind === 'url';
  return {
    icon,
    color,
    isUrl,
    title: isUrl
      ? text.replace(URL_PREFIX, '').slice(0, MAX_URL_TITLE_LENGTH)
      : text,
    caption:
      entry.type === 'link'
        ? SOURCE_NAMES[entry.source]
        : entry.label ?? KIND_NAMES[kind],
  };
}
