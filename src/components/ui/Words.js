import { useEffect, useRef } from 'react';
import { Text, useTheme } from 'react-native-paper';
import { textStyles } from '../../constants/theme';
import { announce } from './voiceOver';

/** Text in one of the theme's styles and colour roles. */
export function Words({ kind = 'body', color = 'onSurface', centered, style, ...props }) {
  const { colors } = useTheme();
  return (
    <Text
      style={[textStyles[kind], { color: colors[color] }, centered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}

export const Hint = (props) => <Words color="onSurfaceVariant" {...props} />;

/** Text that VoiceOver reads out when it changes. iOS ignores `aria-live`. */
export function LiveWords({ children: text, ...props }) {
  const announced = useRef(text);
  useEffect(() => {
    if (announced.current !== text) announce(text);
    announced.current = text;
  }, [text]);
  return (
    <Words aria-live="polite" {...props}>
      {text}
    </Words>
  );
}
