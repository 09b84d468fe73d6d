import { idSetting, ROLES } from '../../constants/calendarRoles';

// Which calendar has which role.

/** `calendar` is one from the listing, or null for none. */
export function withChoice(settings, role, calendar) {
  const { [role]: _replaced, ...otherNames } = settings.calendarNames;
  const { id = null, title, account, nameIsShared } = calendar ?? {};
  const name = calendar && { [role]: { id, title, account, nameIsShared } };
  return { ...settings, [idSetting(role)]: id, calendarNames: { ...otherNames, ...name } };
}

/** The role's own calendar, or else the only one with its name, if no other had that name when it was last seen. */
function findAgain(settings, role, listing) {
  const known = settings.calendarNames[role];
  const takenIds = ROLES.filter((other) => other !== role).map((other) => settings[idSetting(other)]);
  const isItself = ({ id }) => id === (settings[idSetting(role)] ?? known?.id);
  const isOnlyNamesake = ({ title, account, nameIsShared }) =>
    title === known?.title && account === known.account && !nameIsShared && !known.nameIsShared;
  const free = listing.filter(({ id }) => !takenIds.includes(id));
  return free.find(isItself) ?? free.find(isOnlyNamesake);
}

function followRole(settings, role, listing) {
  const calendar = findAgain(settings, role, listing);
  if (calendar) return withChoice(settings, role, calendar);
  const id = settings[idSetting(role)];
  if (id === null) return settings;
  // A name without a choice is what makes the notice. Settings 1 kept no names.
  const name = { title: '', account: '', ...settings.calendarNames[role], id };
  return { ...settings, [idSetting(role)]: null, calendarNames: { ...settings.calendarNames, [role]: name } };
}

/** The settings after a look at the phone's calendars. One with a new id keeps its role. */
export const followListing = (settings, listing) =>
  ROLES.reduce((followed, role) => followRole(followed, role, listing), settings);
