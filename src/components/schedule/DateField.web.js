import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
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
  // Typed digits count once the field is left. A form that answered each with another value would undo the typing.
  const [typed, setTyped] = useState(null);
  const report = (text) => onChange(text ? toInstant(text) : NaN);

  function finishTyping() {
    if (typed !== null) report(typed);
    setTyped(null);
  }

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
        value={typed ?? (Number.isNaN(value) ? '' : lightFormat(value, pattern))}
        onKeyDown={({ key, target }) => /^\d$/.test(key) && setTyped(target.value)}
        onChange={({ target }) => (typed === null ? report(target.value) : setTyped(target.value))}
        onBlur={finishTyping}
        style={style}
      />
    </DateFieldBox>
  );
}
