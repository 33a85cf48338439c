import DateTimePicker from '@react-native-community/datetimepicker';
import { localDay, localInstant } from '@zestover/core';
import { Platform } from 'react-native';
import { colours } from '../styles/theme';
import type { DatePickerProps } from './device';

/** No clock change moves noon into another day. */
const NOON = 12;

export function PhoneDatePicker({ label, day, onPick, onClose }: DatePickerProps) {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      themeVariant="light"
      accentColor={colours.mintText}
      value={localInstant(day, NOON)}
      onValueChange={(_, date) => {
        onClose();
        onPick(localDay(date));
      }}
      onDismiss={onClose}
    />
  );
}
