import { lightFormat } from 'date-fns/lightFormat';
import { useTheme } from 'react-native-paper';
import { textStyles, TOUCH_TARGET } from '../../constants/theme';
import { timeOfDay } from '../../i18n/describe';
import { DateFieldBox } from '../ui/Fields';

const INPUTS = {
  time: {
    type: 'time',
    pattern: 'HH:mm',
    toInstant: (text) => new Date(timeOfDay(0)).setHours(...text.split(':')),
  },
  date: { type: 'date', pattern: 'yyyy-MM-dd', toInstant: (text) => Date.parse(`${text}T00:00`) },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm", toInstant: Date.parse },
};

/** The browser's own input, since the iOS wheel draws nothing here. While it is incomplete, the value is NaN. */
export function DateField({ label, mode, value, error, onChange }) {
  const { colors, dark, fonts } = useTheme();
  const { type, pattern, toInstant } = INPUTS[mode];
  const style = {
    flex: 1,
    minWidth: 0,
    height: TOUCH_TARGET,
    border: 0,
    background: 'none',
    color: colors.onSurface,
    colorScheme: dark ? 'dark' : 'light',
    fontFamily: fonts.bodyLarge.fontFamily,
    fontSize: textStyles.value.fontSize,
  };
  return (
    <DateFieldBox label={label} mode={mode} error={error}>
      <input
        aria-label={label}
        type={type}
        value={Number.isNaN(value) ? '' : lightFormat(value, pattern)}
        onChange={({ target }) => onChange(target.value ? toInstant(target.value) : NaN)}
        style={style}
      />
    </DateFieldBox>
  );
}
