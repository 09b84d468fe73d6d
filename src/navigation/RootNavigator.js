import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { useTheme } from 'react-native-paper';
import { useBlockerStore, useSetting } from '../hooks/useBlocker';
import { AccessDenied } from '../screens/AccessDenied';
import { HiddenEvents } from '../screens/HiddenEvents';
import { HolidayReview } from '../screens/HolidayReview';
import { Intro } from '../screens/Intro';
import { PickApps } from '../screens/PickApps';
import { RecentChecks } from '../screens/RecentChecks';
import { WorkHours } from '../screens/WorkHours';
import { onboardingStep } from '../store/selectors';
import { Tabs } from './Tabs';

const { Navigator, Group, Screen } = createStackNavigator();
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

// Onboarding resumes at its step, with the earlier ones behind Back.
const SCREENS_UP_TO = {
  access: ['Intro'],
  pick: ['Intro', 'PickApps'],
  hours: ['Intro', 'PickApps', 'WorkHours'],
};

function stackAtLaunch(state) {
  const names = state.records.settings.onboarded ? ['Tabs'] : SCREENS_UP_TO[onboardingStep(state)];
  return { routes: names.map((name) => ({ name })) };
}

export function RootNavigator() {
  const store = useBlockerStore();
  const [initialState] = useState(() => stackAtLaunch(store.getState()));
  const onboarded = useSetting('onboarded');
  const { dark, colors } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark,
    colors: {
      ...DefaultTheme.colors,
      background: colors.background,
      card: colors.surface,
      border: colors.outlineVariant,
    },
  };
  return (
    <NavigationContainer theme={theme} initialState={initialState} documentTitle={{ enabled: false }}>
      <Navigator screenOptions={SCREEN_OPTIONS}>
        {onboarded ? (
          <>
            <Screen name="Tabs" component={Tabs} />
            <Screen name="HolidayReview" component={HolidayReview} />
            <Screen name="HiddenEvents" component={HiddenEvents} />
            <Screen name="RecentChecks" component={RecentChecks} />
          </>
        ) : (
          <>
            <Screen name="Intro" component={Intro} />
            <Screen name="WorkHours" component={WorkHours} />
          </>
        )}
        {/* The key closes these when onboarding ends or begins again. */}
        <Group navigationKey={String(onboarded)}>
          <Screen name="AccessDenied" component={AccessDenied} />
          <Screen name="PickApps" component={PickApps} />
        </Group>
      </Navigator>
    </NavigationContainer>
  );
}
