import { StyleSheet } from 'react-native';
import { colours, corners, layout, shadows, space, TARGET, type Colour } from '../styles/theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const CONTENT_COLOURS = {
  mint: 'ink',
  dark: 'white',
  plain: 'ink',
  link: 'mintText',
  warning: 'red',
  destructive: 'white',
} satisfies Record<string, Colour>;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  look?: keyof typeof CONTENT_COLOURS;
  icon?: IconName;
  busy?: boolean;
}

export function Button({
  label,
  look = 'mint',
  icon,
  busy,
  disabled,
  small,
  grow,
  style,
  ...props
}: Props & { small?: boolean; grow?: boolean }) {
  const colour = CONTENT_COLOURS[look];
  return (
    <Touchable
      disabled={disabled || busy}
      style={[styles.button, small ? styles.small : styles.large, styles[look], grow && styles.grow, style]}
      {...props}
    >
      {busy ? (
        <Spinner colour={colour} />
      ) : (
        icon && <Icon name={icon} colour={colour} size={small ? 17 : 20} />
      )}
      <Text preset={small ? 'label' : 'name'} colour={colour} centred>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  look = 'plain',
  icon,
  busy,
  disabled,
  size = TARGET,
  style,
  ...props
}: Props & { icon: IconName; size?: number }) {
  const colour = CONTENT_COLOURS[look];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled || busy}
      style={[styles.round, { width: size, height: size }, styles[look], style]}
      {...props}
    >
      {busy ? (
        <Spinner colour={colour} />
      ) : (
        <Icon name={icon} colour={colour} size={Math.round(size * 0.48)} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...layout.centred,
    flexDirection: 'row',
    borderRadius: corners.row,
    paddingVertical: space.sm,
    maxWidth: '100%',
  },
  large: { minHeight: 52, gap: space.sm, paddingHorizontal: space.lg },
  small: { gap: 6, paddingHorizontal: space.md },
  grow: { flexGrow: 1, flexShrink: 1 },
  round: { ...layout.centred, borderRadius: corners.round },
  mint: { backgroundColor: colours.mint, boxShadow: shadows.glow },
  dark: { backgroundColor: colours.panelRaised },
  plain: { backgroundColor: colours.white, borderWidth: 1, borderColor: colours.hairline },
  link: {},
  warning: { backgroundColor: colours.white, borderWidth: 1, borderColor: colours.red },
  destructive: { backgroundColor: colours.red },
});
