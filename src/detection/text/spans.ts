import type { Span, TextSpan } from '../types';

/** Context is read within this many characters, which keeps time linear on one long line. */
const CONTEXT_LENGTH = 80;
const MAX_STATUS_BAR_LENGTH = 20;
const ELLIPSIS = /…|\.{3}/y;

/** Every match of the global, never empty `pattern`. */
export function findSpans(text: string, pattern: RegExp): TextSpan[] {
  const spans: TextSpan[] = [];
  pattern.lastIndex = 0;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    spans.push({
      text: match[0],
      startIndex: match.index,
      endIndex: pattern.lastIndex,
    });
  }
  return spans;
}

export function createSpan(text: string, startIndex: number): TextSpan {
  return { text, startIndex, endIndex: startIndex + text.length };
}

/** The match of the sticky `pattern` at `index`, or an empty string. */
export function matchAt(text: string, index: number, pattern: RegExp): string {
  pattern.lastIndex = index;
  return pattern.exec(text)?.[0] ?? '';
}

export function getTextBefore(
  text: string,
  index: number,
  length = CONTEXT_LENGTH,
): string {
  return text.slice(Math.max(0, index - length), index);
}

/** The part of the line before `span`. */
export function getLinePrefix(text: string, span: Span): string {
  const context = getTextBefore(text, span.startIndex);
  return context.slice(context.lastIndexOf('\n') + 1);
}

/** The part of the line after `span`. */
export function getLineSuffix(text: string, span: Span): string {
  const context = text.slice(span.endIndex, span.endIndex + CONTEXT_LENGTH);
  const lineBreakIndex = context.indexOf('\n');
  return lineBreakIndex === -1 ? context : context.slice(0, lineBreakIndex);
}

export function isAloneOnLine(text: string, span: Span): boolean {
  return (
    (text[span.startIndex - 1] ?? '\n') === '\n' &&
    (text[span.endIndex] ?? '\n') === '\n'
  );
}

/** True when an ellipsis directly follows `span`, as where an app cut the text to fit. */
export function isTruncated(text: string, span: Span): boolean {
  return matchAt(text, span.endIndex, ELLIPSIS) !== '';
}

/** True when the rest of `text` is no more than a status bar. */
export function isAloneOnScreen(text: string, span: Span): boolean {
  return (
    text.length - (span.endIndex - span.startIndex) <= MAX_STATUS_BAR_LENGTH &&
    !/[a-z]{4}|[=×]/i.test(
      `${text.slice(0, span.startIndex)} ${text.slice(span.endIndex)}`,
    )
  );
}
