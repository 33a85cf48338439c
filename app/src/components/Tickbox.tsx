import { StyleSheet, View } from 'react-native';
import { colours, corners, layout, space } from '../styles/theme';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

/** Its children, if any, are part of the target and give it its name. */
export function Tickbox({ checked, children, ...props }: TouchableProps & { checked: boolean }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      style={[styles.target, children ? layout.fill : layout.centred]}
      {...props}
    >
      <View style={[styles.box, checked && styles.ticked]}>
        {checked && <Icon name="checkmark" size={18} />}
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  box: {
    ...layout.centred,
    width: 26,
    height: 26,
    borderRadius: corners.tag,
    borderWidth: 2,
    borderColor: colours.outline,
  },
  ticked: { backgroundColor: colours.mint, borderColor: colours.mint },
});
