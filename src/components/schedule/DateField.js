import DateTimePicker from '@react-native-community/datetimepicker';
import { useEffect, useId } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';
import { create } from 'zustand';
import { MINUTE } from '../../engine';
import { useDescriber } from '../../hooks/useDescriber';
import { Tappable } from '../ui/Buttons';
import { DateFieldBox } from '../ui/Fields';
import { Words } from '../ui/Words';

const DESCRIPTIONS = { time: 'time', date: 'date', datetime: 'dateAndTime' };

const useOpenWheel = create(() => ({ id: null }));
const closeWheel = () => useOpenWheel.setState({ id: null });

/** A small iPhone has room for one wheel or the keyboard, so each puts the others away. */
function useWheelToggle() {
  const id = useId();
  const open = useOpenWheel((wheel) => wheel.id === id);
  useEffect(() => {
    if (!open) return;
    const keyboard = Keyboard.addListener('keyboardWillShow', closeWheel);
    return () => keyboard.remove();
  }, [open]);

  function toggle() {
    Keyboard.dismiss();
    useOpenWheel.setState({ id: open ? null : id });
  }
  return [open, toggle];
}

function Wheel({ mode, value, onChange }) {
  const { dark } = useTheme();
  // A time of day comes on a date long ago, for which iOS knows the zone's offset of that time and Hermes
  // applies today's. In UTC they cannot disagree.
  const inUtc = mode === 'time';
  const shift = inUtc ? new Date(value).getTimezoneOffset() * MINUTE : 0;
  return (
    <DateTimePicker
      mode={mode}
      display="spinner"
      themeVariant={dark ? 'dark' : 'light'}
      timeZoneName={inUtc ? 'UTC' : undefined}
      value={new Date(value - shift)}
      onValueChange={(_, date) => onChange(date.setUTCSeconds(0, 0) + shift)}
      style={styles.wheel}
    />
  );
}

/** `value` is an instant, and `mode` is 'time', 'date' or 'datetime'. A tap shows or hides the iOS wheel. */
export function DateField({ label, mode, value, error, onChange }) {
  const { colors } = useTheme();
  const [open, toggle] = useWheelToggle();
  const text = useDescriber()[DESCRIPTIONS[mode]](value);

  return (
    <View>
      <DateFieldBox label={label} mode={mode} error={error}>
        <Tappable aria-label={`${label}, ${text}`} aria-expanded={open} style={styles.value} onPress={toggle}>
          <Words kind="value">{text}</Words>
          <Icon source={open ? 'chevron-up' : 'chevron-down'} size={20} color={colors.onSurfaceVariant} />
        </Tappable>
      </DateFieldBox>
      {open && <Wheel mode={mode} value={value} onChange={onChange} />}
    </View>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  wheel: { alignSelf: 'center' },
});
