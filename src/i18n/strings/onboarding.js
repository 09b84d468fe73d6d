export const intro = {
  lead: 'Work apps stay blocked outside work hours, and open by themselves when you are needed.',
  hours: {
    title: 'Set your hours once',
    detail: 'Evenings, weekends and days off are blocked, even with this app closed.',
  },
  shifts: {
    title: 'Ready for on-call',
    detail:
      'Shifts and late meetings open your work apps. Open this app whenever your calendar gets a new one.',
  },
  privacy: {
    title: 'Private',
    detail: 'No account and no network. The app cannot see which apps you choose.',
  },
  why: 'Blocking works through Screen Time, so iOS will ask for your permission.',
  grant: 'Grant Screen Time',
};

export const accessDenied = {
  title: 'Screen Time access',
  heading: 'Nothing can be blocked yet',
  stillOn: 'The request failed, but access is still on',
};

export const pickApps = {
  title: 'Pick Apps',
  heading: 'Work apps',
  explanation: 'Choose apps, categories or websites. Work Blocker learns only how many, never which.',
  leaveOut: 'Do not tick Work Blocker itself, or any app that alerts you when you are on call.',
  choose: 'Choose work apps',
  change: 'Change work apps',
  nothing: 'Nothing chosen',
  troubles: {
    doubted:
      'Screen Time was reset or this iPhone was restored, so your earlier choice may no longer work. Choose your work apps again.',
    lost: 'iOS has dropped your earlier choice, as it does when Screen Time access is turned off. Choose your work apps again.',
  },
  kinds: {
    apps: ['app', 'apps'],
    categories: ['category', 'categories'],
    websites: ['website', 'websites'],
  },
};
