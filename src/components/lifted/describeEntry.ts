import type { LiftedEntry, LinkSource } from '../../types/history';
import { getCopyText } from '../../usecases/quickActions';
import { KIND_PRESENTATION } from './kindPresentation';

export const SOURCE_NAMES: Record<LinkSource, string> = {
  clipboard: 'Clipboard',
  share: 'Shared',
};

const URL_PREFIX = /^https?:\/\/(www\.)?/i;

/** More than a row can show. It keeps a very long URL out of layout and screen readers. */
const MAX_URL_TITLE_LENGTH = 120;

/** What a row shows for `entry`. */
export function describeEntry(entry: LiftedEntry) {
  const kind = entry.type === 'link' ? 'url' : entry.kind;
  const { name, icon, color } = KIND_PRESENTATION[kind];
  const text = getCopyText(entry);
  const isUrl = kind === 'url';
  return {
    icon,
    color,
    isUrl,
    title: isUrl
      ? text.replace(URL_PREFIX, '').slice(0, MAX_URL_TITLE_LENGTH)
      : text,
    caption:
      entry.type === 'link' ? SOURCE_NAMES[entry.source] : entry.label ?? name,
  };
}
