export const appName = 'Work Blocker';

export const tabs = { Home: 'Home', Schedule: 'Schedule', Calendars: 'Calendars', Settings: 'Settings' };

export const common = {
  back: 'Back',
  cancel: 'Cancel',
  continue: 'Continue',
  delete: 'Delete',
  dismiss: 'Dismiss',
  done: 'Done',
  end: 'End',
  none: 'None',
  openSettings: 'Open Settings',
  save: 'Save',
  start: 'Start',
  today: 'Today',
  tryAgain: 'Try again',
  untitled: 'No title',
};
