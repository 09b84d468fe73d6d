import pLimit from 'p-limit';
import { keysWorthAsking } from '../../engine';
import { readAnswer } from './readCalendars';

// A new answer should change the event's revision, but iOS does not promise it, so the nearest are always asked.
const ALWAYS_ASKED = 20;
// Answers are stored this many at a time, since each store is a rebuild.
const BATCH = 200;

const eventsByKey = (events) =>
  new Map(Object.values(events).flatMap((list) => list.map((event) => [event.key, event])));

/** Adds answers, and forgets those whose event is gone. */
const addAnswers = (found) => (records) => {
  const events = eventsByKey(records.events);
  const all = Object.entries({ ...records.answers, ...found });
  return { answers: Object.fromEntries(all.filter(([key]) => events.has(key))) };
};

/** Keeps the user's answers to invitations. Each question can search a month of the calendar, so few are asked. */
export function createAnswerSync({ calendars, clock, logError }, planner) {
  const inTurn = pLimit(1);
  const askedSinceRead = new Set();

  function dueEvents() {
    const { records, entries, schedule } = planner.snapshot() ?? {};
    if (!records?.events) return [];
    const events = eventsByKey(records.events);
    const isOutdated = ({ key, revision }) =>
      !records.answers[key] || records.answers[key].revision !== revision;
    return keysWorthAsking(entries, schedule, records.settings, clock.now())
      .map((key) => events.get(key))
      .filter((event) => event.hasAttendees)
      .filter((event, rank) => !askedSinceRead.has(event.key) && (rank < ALWAYS_ASKED || isOutdated(event)));
  }

  async function ask(events) {
    const found = {};
    for (const event of events) {
      askedSinceRead.add(event.key);
      // After a failure the event keeps its last answer.
      const answer = await readAnswer(calendars, event).catch(logError);
      if (answer) found[event.key] = { answer, revision: event.revision };
    }
    return found;
  }

  async function askAllDue() {
    await clock.whenIdle();
    for (let due = dueEvents(); due.length > 0; due = dueEvents()) {
      await planner.observe(addAnswers(await ask(due.slice(0, BATCH))));
    }
  }

  return {
    /** An edit may have moved a meeting into blocked time. */
    afterEdit: () => inTurn(askAllDue),

    afterRead() {
      askedSinceRead.clear();
      return inTurn(askAllDue);
    },
  };
}
