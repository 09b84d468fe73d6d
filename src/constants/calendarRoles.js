export const ROLES = ['holiday', 'work', 'oncall'];

/** The name of the setting that holds a role's calendar id. */
export const idSetting = (role) => `${role}CalendarId`;

export const chosenRoles = (settings) => ROLES.filter((role) => settings[idSetting(role)] !== null);
