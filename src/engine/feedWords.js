// What calendars and feeds say only in words. Titles come folded, and so in capitals.

/** A keyword straight after one of these does not count. */
export const NEGATIONS = ['NO', 'NOT'];

/** In a rota, a day with one of these as its whole title is no shift. */
export const REST_WORDS = [
  'OFF',
  'DAY OFF',
  'DAYS OFF',
  'OFF DAY',
  'OFF DUTY',
  'OFF CALL',
  'REST',
  'REST DAY',
  'LEAVE',
  'SICK LEAVE',
  'FREE',
  'FREE DAY',
  'NO CALL',
  'NO CALL REQUEST',
  'NOT ON CALL',
  'NO DUTY',
  'FREI',
  'RUHETAG',
  'REPOS',
];

/** Rotas use these for leave, and also for the duty on such a day. */
export const LEAVE_OR_DUTY_WORDS = ['HOLIDAY'];

/** A vacation with one of these in its title may be work away from the office. */
export const WORK_WORDS = [
  'OFF-SITE',
  'CONFERENCE',
  'WORKSHOP',
  'TRAINING',
  'BUSINESS TRIP',
  'BUSINESS TRAVEL',
  'CUSTOMER',
  'CLIENT',
  'WFH',
  'DIENSTREISE',
];

const HOURS = 'H|HRS?|HOURS?|STD|STUNDEN?|HEURES?';
const OTHER_UNITS = 'M|MINS?|MINUTES?|D|DAYS?|TAGE?|J|JOURS?|WEEKS?|WOCHEN?';
// Folding spells ½ as 1⁄2.
const AMOUNT = `\\d+([.,:/⁄]\\d+)?[ -]?(${HOURS}|${OTHER_UNITS})\\.?`;
const ROUND_THE_CLOCK = `24([.,:]0+)?[ -]?(${HOURS})`;
const ONLY_SYMBOLS_LEFT = '[^\\p{L}\\p{N}]*$';

/** A last bracket such as "(7.5h)", "(7h30)" or "[1 day, 4 hours]". Leave is not booked as 24 hours, but a duty is. */
export const LENGTH_IN_BRACKETS = new RegExp(
  ` ?[([] ?(?!${ROUND_THE_CLOCK})${AMOUNT}(,? ?${AMOUNT}|\\d\\d)? ?[)\\]]${ONLY_SYMBOLS_LEFT}`,
  'u',
);

const HALVES_OF_A_DAY = 'MORNING|AFTERNOON|A\\.?M|P\\.?M|VORMITTAGS|NACHMITTAGS|HALBTAGS';

const asPrefix = (words) => new RegExp(`^((${words}) ?:|\\[ ?(${words}) ?\\])`);

// A published Exchange feed leaves the status as it was.
const CALLED_OFF = [
  { why: 'cancelled', inTitle: asPrefix('CANCELED|CANCELLED|ABGESAGT|ANNULÉ') },
  { why: 'declined', inTitle: asPrefix('DECLINED|ABGELEHNT|REFUSÉ') },
  { why: 'followed', inTitle: /^FOLLOWING ?:/, onlyIfFree: true },
];

// Reasons to doubt that a holiday or vacation is a day off for the user.
const DOUBTS = [
  {
    why: 'observance',
    inTitle: /\[NOT A PUBLIC HOLIDAY\]$/,
    inType: /\bobservance\b/i,
    // Google translates its notes. In every language, only an observance has a second line, on hiding such days.
    inNotes: /^([Oo]bservance\b|.{1,80}\r?\n.*\bGoogle(?! Meet|\.))/,
  },
  {
    why: 'regional',
    inTitle: /\(REGIONAL HOLIDAY\)$/,
    inType: /\b(state|local|provincial|autonomous|regional)\b/i,
    inNotes: /^public holiday in\b/i,
  },
  {
    why: 'partDay',
    inTitle: /\b(HALF|PART|1\/2)[ -]?DAYS?\b|(?<!\d[.,]?)(1⁄2|0[.,]50?)(?!\d)/,
    inType: /\b(half|part)[ -]?day\b/i,
  },
  // A length of under five hours, as in "Leave (3.75h)".
  { why: 'partDay', inTitle: new RegExp(`(?<!\\d[.,:]?)0?[0-4]([.,:]\\d+)?[ -]?(${HOURS})(?!\\p{L})`, 'u') },
  { why: 'partDay', inTitle: new RegExp(`(?<!\\p{L})(${HALVES_OF_A_DAY})${ONLY_SYMBOLS_LEFT}`, 'u') },
];

// Notes can begin with a type of a few words: "State Holiday - …", or "State Holiday" alone.
const TYPE = /^([a-z/][a-z/-]* ){0,4}([a-z][a-z/-]*(?= [-–](\s|$))|(holiday|observance)(?= *([–:\r\n]|$)))/i;

/** 'cancelled', 'declined', 'followed' or undefined. */
export const calledOffByTitle = (title, isFree) =>
  CALLED_OFF.find(({ inTitle, onlyIfFree }) => inTitle.test(title) && (isFree || !onlyIfFree))?.why;

export const doubtsInTitle = (title) =>
  DOUBTS.filter(({ inTitle }) => inTitle.test(title)).map(({ why }) => why);

export function doubtsInNotes(notes) {
  const text = notes.trim();
  const [type = ''] = text.match(TYPE) ?? [];
  return DOUBTS.filter(({ inType, inNotes }) => inType?.test(type) || inNotes?.test(text)).map(
    ({ why }) => why,
  );
}
