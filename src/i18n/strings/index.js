import * as calendars from './calendars';
import * as common from './common';
import * as home from './home';
import * as onboarding from './onboarding';
import * as problems from './problems';
import * as schedule from './schedule';
import * as settings from './settings';

export const strings = {
  ...common,
  ...onboarding,
  ...home,
  ...schedule,
  ...calendars,
  ...settings,
  ...problems,
};
