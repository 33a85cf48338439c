import { LIMITS } from '@zestover/core';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { commonWords } from '../i18n/common';
import { corners, space, TARGET } from '../styles/theme';
import { IconButton } from './Button';
import { TextBox } from './Field';
import { Icon } from './Icon';

interface Props extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, ...input }: Props) {
  return (
    <View style={styles.field}>
      <TextBox
        aria-label={label}
        placeholder={label}
        autoCorrect={false}
        returnKeyType="search"
        maxLength={LIMITS.nameLength}
        style={[styles.input, input.value !== '' && styles.clearable]}
        {...input}
      />
      <View style={styles.lens}>
        <Icon name="search" size={18} colour="body" />
      </View>
      {input.value !== '' && (
        <IconButton
          look="link"
          icon="close-circle"
          label={commonWords.clearSearch}
          style={styles.clear}
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { paddingLeft: TARGET, borderRadius: corners.round },
  clearable: { paddingRight: TARGET },
  lens: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
