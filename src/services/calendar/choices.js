import { chosenRoles, idSetting, ROLES } from '../../constants/calendarRoles';

// Which calendar has which role. A calendar from the listing is `{ id, title, account, readOnly }`.

export function withChoice(settings, role, calendar) {
  const { [role]: _replaced, ...otherNames } = settings.calendarNames;
  const name = calendar && { [role]: { title: calendar.title, account: calendar.account } };
  return { ...settings, [idSetting(role)]: calendar?.id ?? null, calendarNames: { ...otherNames, ...name } };
}

/** The calendar that has the role's id, or else the only free one with the title and account that it had. */
function findAgain(settings, role, listing) {
  const sameId = listing.find(({ id }) => id === settings[idSetting(role)]);
  if (sameId) return sameId;
  const name = settings.calendarNames[role];
  const takenIds = ROLES.map((other) => settings[idSetting(other)]);
  const namesakes = listing.filter(
    ({ id, title, account }) => title === name?.title && account === name.account && !takenIds.includes(id),
  );
  return namesakes.length === 1 ? namesakes[0] : null;
}

function followRole(settings, role, listing) {
  const calendar = findAgain(settings, role, listing);
  if (calendar) return withChoice(settings, role, calendar);
  if (settings[idSetting(role)] === null) return settings;
  // A name without an id is what makes the notice. Settings 1 kept no names.
  const calendarNames = { [role]: { title: '', account: '' }, ...settings.calendarNames };
  return { ...settings, [idSetting(role)]: null, calendarNames };
}

/**
 * The settings and events after a look at the phone's calendars. A calendar that has a new id keeps its role
 * and its last good events. An empty listing is a passing state of iOS, and changes no choice.
 */
export function followListing({ settings: before, events }, listing) {
  const roles = listing.length > 0 ? ROLES : [];
  const settings = roles.reduce((followed, role) => followRole(followed, role, listing), before);
  const kept = chosenRoles(settings)
    .map((role) => [settings[idSetting(role)], events[before[idSetting(role)]]])
    .filter(([, lastGood]) => lastGood);
  return { settings, events: Object.fromEntries(kept) };
}
