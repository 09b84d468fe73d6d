export const appName = 'Work Blocker';

export const tabs = { Home: 'Home', Schedule: 'Schedule', Calendars: 'Calendars', Settings: 'Settings' };

export const common = {
  back: 'Back',
  cancel: 'Cancel',
  continue: 'Continue',
  delete: 'Delete',
  deleted: (name) => `Deleted ${name}`,
  dismiss: 'Dismiss',
  done: 'Done',
  end: 'End',
  none: 'None',
  openSettings: 'Open Settings',
  resetting: 'Resetting…',
  save: 'Save',
  start: 'Start',
  today: 'Today',
  tryAgain: 'Try again',
  undo: 'Undo',
  undoOffered: 'Undo is above the tabs',
  untitled: 'No title',
};

export const dates = {
  weekdays: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
  months: ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'],
  dayFirst: (weekday, day, month, year) => `${weekday} ${day} ${month}${year ? ` ${year}` : ''}`,
  monthFirst: (weekday, day, month, year) => `${weekday}, ${month} ${day}${year ? `, ${year}` : ''}`,
  today: 'today',
  am: 'AM',
  pm: 'PM',
};

export const units = { days: ['day', 'days'], hours: ['hour', 'hours'], minutes: ['minute', 'minutes'] };
