/** An instant in March 2027 in Zurich: `march('02T18:00')` is Tuesday evening. */
export const march = (time) => Date.parse(`2027-03-${time}+01:00`);

export const span = (start, end) => ({ start: march(start), end: march(end) });
