import type { Picture } from '@zestover/core';
import { StyleSheet } from 'react-native';
import { colours, corners, layout, space } from '../styles/theme';
import { FoodPicture } from './FoodPicture';
import { Icon, type IconName } from './Icon';
import { Row, Spread } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  look?: 'plain' | 'mint' | 'red' | 'dashed';
  picture?: Picture;
  icon?: IconName;
}

export function Chip({ label, look = 'plain', picture, icon, style, children, ...props }: Props) {
  const colour = look === 'red' ? 'white' : 'ink';
  return (
    <Touchable style={[styles.chip, styles[look], style]} {...props}>
      {picture && <FoodPicture picture={picture} size={22} />}
      <Spread style={styles.words}>
        <Text preset="label" colour={colour}>
          {label}
        </Text>
        {children}
      </Spread>
      {icon && <Icon name={icon} size={14} colour={colour} />}
    </Touchable>
  );
}

interface ToggleProps extends Pick<Props, 'label' | 'onPress' | 'role'> {
  checked: boolean;
  checkedLook?: 'mint' | 'red';
}

export function ToggleChip({ checked, checkedLook = 'mint', role = 'checkbox', ...props }: ToggleProps) {
  return (
    <Chip
      role={role}
      aria-checked={checked}
      look={checked ? checkedLook : 'plain'}
      icon={checked ? 'checkmark' : undefined}
      style={checked ? styles.ticked : styles.unticked}
      {...props}
    />
  );
}

interface ChoiceProps<Option> {
  label: string;
  options: readonly Option[];
  value: Option;
  nameOf(option: NoInfer<Option>): string;
  onChange(option: NoInfer<Option>): void;
  wrap?: boolean;
}

/** Chips of which exactly one is chosen. */
export function ChipChoice<Option extends string | number>({
  label,
  options,
  value,
  nameOf,
  onChange,
  wrap = true,
}: ChoiceProps<Option>) {
  return (
    <Row wrap={wrap} role="radiogroup" aria-label={label} style={styles.choice}>
      {options.map((option) => (
        <ToggleChip
          key={option}
          role="radio"
          label={nameOf(option)}
          checked={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...layout.centred,
    flexDirection: 'row',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: corners.hero,
    borderWidth: 1,
  },
  words: { flexShrink: 1 },
  choice: { gap: 6 },
  // The tick takes its room from the padding, so that no neighbour moves under the thumb.
  unticked: { paddingHorizontal: 17 },
  ticked: { gap: 2, paddingLeft: 11, paddingRight: 7 },
  plain: { backgroundColor: colours.white, borderColor: colours.hairline },
  mint: { backgroundColor: colours.mint, borderColor: colours.mint },
  red: { backgroundColor: colours.red, borderColor: colours.red },
  dashed: { borderStyle: 'dashed', borderColor: colours.outline },
});
