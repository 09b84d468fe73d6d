/** An instant in March 2027 in Zurich: `march('02T18:00')` is Tuesday evening. */
export const march = (time) => Date.parse(`2027-03-${time}+01:00`);

export const span = (start, end) => ({ start: march(start), end: march(end) });

export const timed = (title, start, end, more) => ({ title, ...span(start, end), ...more });

/** An all-day event on that day of March 2027. */
export const allDay = (title, day, more) => ({ title, allDay: true, start: `2027-03-${day}`, ...more });
