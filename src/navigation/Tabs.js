import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Icon, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HideQuestion } from '../components/calendars/HideButton';
import { UndoHost } from '../components/ui/Undo';
import { space, textStyles } from '../constants/theme';
import { strings } from '../i18n/strings';
import { Calendars } from '../screens/Calendars';
import { Home } from '../screens/Home';
import { Schedule } from '../screens/Schedule';
import { Settings } from '../screens/Settings';

const { Navigator, Screen } = createBottomTabNavigator();
const BAR_HEIGHT = 64;

const TABS = [
  { name: 'Home', component: Home, icons: ['home', 'home-outline'] },
  { name: 'Schedule', component: Schedule, icons: ['clock', 'clock-outline'] },
  { name: 'Calendars', component: Calendars, icons: ['calendar', 'calendar-outline'] },
  { name: 'Settings', component: Settings, icons: ['cog', 'cog-outline'] },
];

export function Tabs() {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const screenOptions = {
    headerShown: false,
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.onSurfaceVariant,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: { ...textStyles.caption, fontWeight: '500' },
    tabBarStyle: { height: BAR_HEIGHT + bottom, paddingTop: space.xs },
  };
  return (
    <UndoHost bottom={BAR_HEIGHT}>
      <Navigator screenOptions={screenOptions}>
        {TABS.map(({ name, component, icons: [filled, outlined] }) => (
          <Screen
            key={name}
            name={name}
            component={component}
            options={{
              title: strings.tabs[name],
              tabBarIcon: ({ focused, color, size }) => (
                <Icon source={focused ? filled : outlined} color={color} size={size} />
              ),
            }}
          />
        ))}
      </Navigator>
      <HideQuestion />
    </UndoHost>
  );
}
