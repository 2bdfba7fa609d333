import { Platform } from 'react-native';
import type { LiftedEntry } from '../types/history';

export type QuickAction =
  | { type: 'copy' }
  | { type: 'call' | 'open' | 'compose' | 'map'; url: string };

/** The text that a row copies. A phone number keeps the spacing that it was written with. */
export function getCopyText(entry: LiftedEntry): string {
  if (entry.type === 'link') {
    return entry.cleaned;
  }
  return entry.kind === 'phone' ? entry.value : entry.normalized;
}

/** Percent-encodes `value` except for `delimiter`, which its scheme needs literally. */
function encodeAround(value: string, delimiter: string): string {
  return value.split(delimiter).map(encodeURIComponent).join(delimiter);
}

function createMapsUrl(address: string): string {
  const prefix =
    Platform.OS === 'ios' ? 'https://maps.apple.com/?q=' : 'geo:0,0?q=';
  return prefix + encodeURIComponent(address);
}

/** The action of a row's round button. Recognized text never chooses the URL scheme. */
export function getQuickAction(
  entry: LiftedEntry,
  canCall: boolean,
): QuickAction {
  if (entry.type === 'link') {
    return { type: 'open', url: entry.cleaned };
  }
  const { kind, normalized } = entry;
  switch (kind) {
    case 'url':
      return { type: 'open', url: normalized };
    case 'phone':
      return canCall
        ? { type: 'call', url: `tel:${encodeAround(normalized, '+')}` }
        : { type: 'copy' };
    case 'email':
      return {
        type: 'compose',
        url: `mailto:${encodeAround(normalized, '@')}`,
      };
    case 'address':
      return { type: 'map', url: createMapsUrl(normalized) };
    case 'confirmation':
    case 'tracking':
    case 'wifi':
      return { type: 'copy' };
  }
}
