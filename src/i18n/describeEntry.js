import { shortTitle } from './describe';
import { strings } from './strings';

// Words for a calendar entry.

export const describeTitle = ({ title }) => shortTitle(title) || strings.common.untitled;

/** It also takes a shift or day off of the user's own. An all-day shift shows its times, since it outlasts its dates. */
export const describeWhen = (entry, describe) =>
  entry.startDate && entry.kind !== 'oncall' ? describe.dates(entry) : describe.span(entry);

export const describeKind = ({ kind, leave }) =>
  leave?.daysOff.length === 0 ? strings.calendars.timeOff : strings.calendars.kinds[kind];

/** Where "All with this title" looks, for an entry or a mark. */
export const describeScope = ({ role, origin }) =>
  strings.hiding.scope(strings.calendars.roles[role], origin === 'invitation');
