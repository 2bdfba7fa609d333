import type { Line, Page, Word } from 'tesseract.js';
import type { RecognizedLine } from '../../src/types/recognition';

const MIN_LINE_CONFIDENCE = 35;

/** A page without one word this long and this certain holds only noise. */
const ANCHOR_WORD = /[\p{L}\d]{4}/u;
const MIN_ANCHOR_CONFIDENCE = 60;

/** Tesseract reads an icon as one or two characters with a low confidence. */
const MAX_ICON_LENGTH = 2;
const MIN_SHORT_WORD_CONFIDENCE = 70;

const TWO_DIGITS = /\d{2}/;
const TWO_LETTERS_OR_DIGIT = /\p{L}{2}|\d/u;

function isTextWord({ text, confidence }: Word): boolean {
  return (
    text.length > MAX_ICON_LENGTH ||
    TWO_DIGITS.test(text) ||
    confidence >= MIN_SHORT_WORD_CONFIDENCE
  );
}

function isAnchorWord({ text, confidence }: Word): boolean {
  return ANCHOR_WORD.test(text) && confidence >= MIN_ANCHOR_CONFIDENCE;
}

function toRecognizedLine({ words, bbox }: Line): RecognizedLine {
  return {
    text: words
      .filter(isTextWord)
      .map(word => word.text)
      .join(' '),
    left: bbox.x0,
    top: bbox.y0,
    width: bbox.x1 - bbox.x0,
    height: bbox.y1 - bbox.y0,
  };
}

/** The lines of `page`, without the noise that Tesseract reads in icons and photos. */
export function extractLines(page: Page): RecognizedLine[] {
  const lines = (page.blocks ?? [])
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines);
  if (!lines.some(line => line.words.some(isAnchorWord))) {
    return [];
  }
  return lines
    .filter(line => line.confidence >= MIN_LINE_CONFIDENCE)
    .map(toRecognizedLine)
    .filter(line => TWO_LETTERS_OR_DIGIT.test(line.text));
}
