import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };
export const radius = { field: 4, banner: 8, card: 12, prominent: 16 };
export const TOUCH_TARGET = 44;
// With text scaled beyond this, what shares a row is stacked, or each part would be too narrow for a word.
export const LARGEST_SCALE_SIDE_BY_SIDE = 1.5;

export const textStyles = {
  status: { fontSize: 32, lineHeight: 40, fontWeight: 'bold' },
  screenTitle: { fontSize: 20, lineHeight: 28, fontWeight: 'bold' },
  sheetTitle: { fontSize: 18, lineHeight: 24, fontWeight: 'bold' },
  cardTitle: { fontSize: 16, lineHeight: 24, fontWeight: 'bold' },
  value: { fontSize: 16, lineHeight: 24 },
  body: { fontSize: 14, lineHeight: 20 },
  button: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: 'bold' },
};

export const shadows = {
  card: { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.15)' },
  prominent: { boxShadow: '0 3px 5px rgba(0, 0, 0, 0.2)' },
  roundButton: { boxShadow: '0 4px 5px rgba(0, 0, 0, 0.3)' },
};

// Each role is [light, dark]. Every pair of a colour and its text has a contrast of at least 4.5.
const PALETTE = {
  primary: ['#1565C0', '#90CAF9'],
  onPrimary: ['#FFFFFF', '#0D47A1'],
  primaryContainer: ['#E3F2FD', '#0D47A1'],
  onPrimaryContainer: ['#0D47A1', '#E3F2FD'],
  secondary: ['#2E7D32', '#81C784'],
  onSecondary: ['#FFFFFF', '#0B2E10'],
  secondaryContainer: ['#E8F5E8', '#2E7D32'],
  onSecondaryContainer: ['#1B5E20', '#E8F5E8'],
  tertiary: ['#B45309', '#FFB74D'],
  onTertiary: ['#FFFFFF', '#3E2000'],
  tertiaryContainer: ['#FFF3E0', '#7A3E00'],
  onTertiaryContainer: ['#7A3E00', '#FFF3E0'],
  error: ['#D32F2F', '#FF8A80'],
  onError: ['#FFFFFF', '#3B0907'],
  errorContainer: ['#FFEBEE', '#B71C1C'],
  onErrorContainer: ['#B71C1C', '#FFEBEE'],
  background: ['#FEFEFE', '#121212'],
  onBackground: ['#1A1A1A', '#E8E8E8'],
  surface: ['#FFFFFF', '#1A1A1A'],
  onSurface: ['#1A1A1A', '#E8E8E8'],
  surfaceVariant: ['#F8F9FA', '#2D2D2D'],
  onSurfaceVariant: ['#5F6368', '#C4C4C4'],
  inverseSurface: ['#2D2D2D', '#E8E8E8'],
  inverseOnSurface: ['#FFFFFF', '#1A1A1A'],
  inversePrimary: ['#90CAF9', '#0D47A1'],
  outline: ['#80868B', '#8E8E8E'],
  outlineVariant: ['#E8EAED', '#404040'],
  sheet: ['#FFFFFF', '#2C2C2C'],
  allowButton: ['#2E7D32', '#2E7D32'],
  blockButton: ['#1565C0', '#1565C0'],
  onRoundButton: ['#FFFFFF', '#FFFFFF'],
};

const [light, dark] = [MD3LightTheme, MD3DarkTheme].map((base, index) => ({
  ...base,
  colors: {
    ...base.colors,
    ...Object.fromEntries(Object.entries(PALETTE).map(([role, pair]) => [role, pair[index]])),
  },
}));

export const themeFor = (colorScheme) => (colorScheme === 'dark' ? dark : light);
