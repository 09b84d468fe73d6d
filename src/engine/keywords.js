import { LENGTH_IN_BRACKETS, NEGATIONS } from './feedWords';

const PLAIN_ASCII = /^[ -~]*$/;
// Thai, kana and Han are written without spaces, so each of their characters is a word boundary.
const UNSPACED =
  '[\\u0E00-\\u0E7F\\u3005-\\u30FF\\u31F0-\\u31FF\\u3400-\\u9FFF\\uF900-\\uFAFF\\u{20000}-\\u{3FFFF}]';
// Combining marks belong to the letter before them.
const WORD_CHARACTER = `(?!${UNSPACED})[\\p{L}\\p{N}\\p{M}]`;
const STARTS_IN_A_WORD = new RegExp(`^${WORD_CHARACTER}`, 'u');
const ENDS_IN_A_WORD = new RegExp(`${WORD_CHARACTER}$`, 'u');
const NOT_NEGATED = `(?<!(?<!${WORD_CHARACTER})(?:${NEGATIONS.join('|')})[ _\\-]?)`;

/** One line of text, without what pasting tends to bring along, or half an emoji, which SQLite would alter. */
export const tidy = (text) => (text ?? '').replace(/[\s\p{Cc}\uD800-\uDFFF]+/gu, ' ').trim();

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

/** A space or dash inside a phrase stands for either, or for nothing. */
const spellingsOf = (phrase) =>
  escapeRegExp(phrase).replace(/(?<=[^ -])[ -]+(?=[^ -])/g, (gap) => `[ \\-]{0,${gap.length}}`);

function asWholeWords(phrase) {
  const before = STARTS_IN_A_WORD.test(phrase) ? `(?<!${WORD_CHARACTER})` : '';
  const after = ENDS_IN_A_WORD.test(phrase) ? `(?!${WORD_CHARACTER})` : '';
  return NOT_NEGATED + before + spellingsOf(phrase) + after;
}

/** A test for folded text that holds, as whole words, one of the keywords, with no negation before it. */
export function keywordMatcher(keywords) {
  if (keywords.length === 0) return () => false;
  const phrases = keywords.map(fold);
  const anywhere = new RegExp(phrases.map(spellingsOf).join('|'));
  // Most titles hold no keyword at all. The exact pattern is slower to run, and takes milliseconds to build.
  let asWords;
  return (folded) =>
    anywhere.test(folded) && (asWords ??= new RegExp(phrases.map(asWholeWords).join('|'), 'u')).test(folded);
}

const WITHOUT_OUTER_SYMBOLS = /[\p{L}\p{N}](.*[\p{L}\p{N}\p{M}])?/u;

/** A test for folded text that is one of the keywords, with no more than a length and symbols around it. */
export function wholeTitleMatcher(keywords) {
  const spellings = keywords.map((keyword) => new RegExp(`^${spellingsOf(fold(keyword))}$`));
  const isKeyword = (text) => spellings.some((spelling) => spelling.test(text));
  return (folded) => {
    const bare = folded.replace(LENGTH_IN_BRACKETS, '');
    // A keyword may itself hold a bracket, a digit or an emoji.
    return [folded, bare, bare.match(WITHOUT_OUTER_SYMBOLS)?.[0] ?? ''].some(isKeyword);
  };
}
