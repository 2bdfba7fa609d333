import type { Anchor, DecodedText } from './decodedText';

const ALPHABET =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const PADDING_PATTERN = /(?:=|%3d){1,2}$/i;

function formatByte(byte: number): string {
  const isPrintableAscii = byte > 0x20 && byte < 0x7f;
  return isPrintableAscii
    ? String.fromCharCode(byte)
    : `%${byte.toString(16).toUpperCase().padStart(2, '0')}`;
}

/**
 * Decodes a base64url-encoded URL; bytes outside printable ASCII become percent escapes.
 * Returns null when `source` is not base64url.
 */
export function decodeBase64Url(source: string): DecodedText | null {
  const digits = source.replace(PADDING_PATTERN, '');
  const anchors: Anchor[] = [];
  let text = '';
  let pendingBits = 0;
  let pendingBitCount = 0;
  for (let index = 0; index < digits.length; index += 1) {
    const digit = ALPHABET.indexOf(digits.charAt(index));
    if (digit < 0) {
      return null;
    }
    pendingBits = pendingBits * 64 + digit;
    pendingBitCount += 6;
    if (pendingBitCount >= 8) {
      pendingBitCount -= 8;
      const divisor = 2 ** pendingBitCount;
      // A byte spans two digits and is anchored to the first.
      anchors.push({ textIndex: text.length, sourceIndex: index - 1 });
      text += formatByte(Math.floor(pendingBits / divisor));
      pendingBits %= divisor;
    }
  }
  anchors.push({ textIndex: text.length, sourceIndex: source.length });
  return { text, anchors };
}
