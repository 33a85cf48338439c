import type { ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { colours, corners, TARGET } from '../styles/theme';

export interface TouchableProps extends AccessibilityProps {
  onPress(): void;
  disabled?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Anything that can be tapped: big enough for a thumb, and visibly pressed. */
export function Touchable({ style, onPress, children, ...props }: TouchableProps) {
  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={colours.press}
      onPress={() => onPress()}
      style={[styles.target, style, props.disabled && styles.disabled]}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, borderRadius: corners.tag, backgroundColor: colours.clear },
  disabled: { opacity: 0.45 },
});
