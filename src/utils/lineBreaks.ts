const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';

/** Keeps a short identifier, such as a booking reference or a plate number, on one line. */
export function preventLineBreaks(identifier: string): string {
  return identifier.replace(/ /g, NO_BREAK_SPACE).replace(/-/g, `-${WORD_JOINER}`);
}
