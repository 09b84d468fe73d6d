import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';
import { useDescriber } from '../hooks/useDescriber';
import { Tappable } from './Buttons';
import { DateFieldBox } from './Fields';
import { Words } from './Words';

const DESCRIPTIONS = { time: 'time', date: 'date', datetime: 'dateAndTime' };

/** `value` is an instant, and `mode` is 'time', 'date' or 'datetime'. A tap shows or hides the iOS wheel. */
export function DateField({ label, mode, value, error, onChange }) {
  const { colors, dark } = useTheme();
  const [open, setOpen] = useState(false);
  const text = useDescriber()[DESCRIPTIONS[mode]](value);

  function toggle() {
    Keyboard.dismiss();
    setOpen(!open);
  }

  return (
    <View>
      <DateFieldBox label={label} mode={mode} error={error}>
        <Tappable aria-label={`${label}, ${text}`} aria-expanded={open} style={styles.value} onPress={toggle}>
          <Words kind="value">{text}</Words>
          <Icon source={open ? 'chevron-up' : 'chevron-down'} size={20} color={colors.onSurfaceVariant} />
        </Tappable>
      </DateFieldBox>
      {open && (
        <DateTimePicker
          testID={`${label} wheel`}
          mode={mode}
          display="spinner"
          themeVariant={dark ? 'dark' : 'light'}
          value={new Date(value)}
          onValueChange={(_, date) => onChange(new Date(date).setSeconds(0, 0))}
          style={styles.wheel}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  wheel: { alignSelf: 'center' },
});
