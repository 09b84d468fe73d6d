import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, TextInput, useTheme } from 'react-native-paper';
import { radius, space } from '../../constants/theme';
import { Revealed } from './Reveal';
import { Hint, Words } from './Words';

const WithError = ({ error, children }) => (
  <View style={styles.field}>
    {children}
    {error && (
      <Revealed cue={error}>
        <Words kind="caption" color="error" role="alert">
          {error}
        </Words>
      </Revealed>
    )}
  </View>
);

/** It keeps its own text after the first `value`: a sheet's Portal passes props on a render late, which moves the cursor. */
export function TextField({ label, value, error, onChange, ...props }) {
  const { colors } = useTheme();
  const [text, setText] = useState(value);

  function change(typed) {
    setText(typed);
    onChange(typed);
  }

  return (
    <WithError error={error}>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        value={text}
        error={Boolean(error)}
        onChangeText={change}
        returnKeyType="done"
        style={{ backgroundColor: colors.sheet }}
        {...props}
      />
    </WithError>
  );
}

/** The outlined box of a date or time field, with its caption and icon. */
export function DateFieldBox({ label, mode, error, children }) {
  const { colors } = useTheme();
  return (
    <WithError error={error}>
      <View style={[styles.box, { borderColor: colors[error ? 'error' : 'outline'] }]}>
        <Hint kind="caption" aria-hidden>
          {label}
        </Hint>
        <View style={styles.line}>
          <Icon
            source={mode === 'time' ? 'clock-outline' : 'calendar-outline'}
            size={20}
            color={colors.primary}
          />
          {children}
        </View>
      </View>
    </WithError>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: { borderWidth: 1, borderRadius: radius.field, paddingHorizontal: space.md, paddingTop: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
