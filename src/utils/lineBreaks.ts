const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';

/** Keeps a short text that a wrap makes easy to misread, such as a reference, a plate or a time, on one line. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, NO_BREAK_SPACE).replace(/[-–]/g, dash => dash + WORD_JOINER);
}
