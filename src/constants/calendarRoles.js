// In the order in which they are read: a missed shift costs most, and a work calendar takes longest.
export const ROLES = ['oncall', 'holiday', 'work'];

/** The name of the setting that holds a role's calendar id. */
export const idSetting = (role) => `${role}CalendarId`;

export const chosenRoles = (settings) => ROLES.filter((role) => settings[idSetting(role)] !== null);

/** The `{ role, id }` of each calendar whose events count. */
export const calendarsInUse = (settings) =>
  settings.calendarAccess === 'granted'
    ? chosenRoles(settings).map((role) => ({ role, id: settings[idSetting(role)] }))
    : [];
