const PLAIN_ASCII = /^[ -~]*$/;
// Combining marks belong to the letter before them.
const WORD_CHARACTER = '[\\p{L}\\p{N}\\p{M}]';

const foldUnicode = (text) =>
  text
    .replace(/[\p{Cf}\uFE0E\uFE0F]/gu, '')
    .normalize('NFKC')
    // Going through both cases makes ß equal SS, and ς equal σ.
    .toLowerCase()
    .toUpperCase()
    .replace(/I\u0307/g, 'I')
    .normalize('NFC')
    .replace(/[\p{Pd}\u2212]/gu, '-')
    .replace(/[\u2018\u2019]/g, "'");

/** Text without the differences that a reader would overlook: case, Unicode form, dashes and spaces. */
export const fold = (text) =>
  (PLAIN_ASCII.test(text) ? text.toUpperCase() : foldUnicode(text)).replace(/\s+/g, ' ').trim();

const escapeRegExp = (text) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

/** A test for folded text that holds any of the phrases as whole words. */
export function phraseMatcher(phrases) {
  if (phrases.length === 0) return () => false;
  const alternatives = phrases.map((phrase) => escapeRegExp(fold(phrase))).join('|');
  const anywhere = new RegExp(alternatives);
  const asWords = new RegExp(`(?<!${WORD_CHARACTER})(?:${alternatives})(?!${WORD_CHARACTER})`, 'u');
  // Most titles hold no keyword at all, and the plain search is several times faster.
  return (folded) => anywhere.test(folded) && asWords.test(folded);
}
