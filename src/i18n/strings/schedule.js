export const workHours = {
  title: 'Work Hours',
  heading: 'Work hours',
  explanation: 'Work apps are available during these hours and blocked at all other times.',
  confirm: 'Start blocking',
  weekdays: ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'],
  off: 'Off',
  hoursOf: (day) => `${day} hours`,
  allWorkdays: 'Use for all workdays',
};

export const schedule = {
  shifts: {
    heading: 'On-call shifts',
    empty: 'No shifts yet',
    add: 'Add shift',
    edit: 'Edit shift',
    untitled: 'On-call shift',
  },
  daysOff: {
    heading: 'Days off',
    empty: 'No days off yet',
    add: 'Add day off',
    edit: 'Edit day off',
    untitled: 'Day off',
  },
  note: 'Note (optional)',
  label: 'Label (optional)',
  firstDay: 'First day',
  lastDay: 'Last day',
  sources: { manual: 'Manual', calendar: 'Calendar', holiday: 'Holiday' },
  hidden: 'Hidden',
  showAll: (count) => `Show all ${count}`,
  showFewer: 'Show fewer',
  showHidden: (count) => `Show ${count} hidden`,
  foldHidden: 'Put hidden away',
  edit: (title) => `Edit ${title}`,
  delete: (title) => `Delete ${title}`,
};
