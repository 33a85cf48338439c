import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { localDay, localInstant } from '@zestover/core';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { colours } from '../styles/theme';
import type { DatePickerProps } from './device';

/** No clock change moves noon into another day. */
const NOON = 12;

/** Stays open after a pick, since turning the month or year wheel counts as one. */
function InlineCalendar({ label, day, onPick }: DatePickerProps) {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display="inline"
      themeVariant="light"
      accentColor={colours.mintText}
      value={localInstant(day, NOON)}
      onValueChange={(_, date) => onPick(localDay(date))}
    />
  );
}

/** Opened once. The library's component would put the dialog back to `day` whenever the form is redrawn. */
function CalendarDialog({ day, onPick, onClose }: DatePickerProps) {
  const finish = useEffectEvent((date?: Date) => {
    onClose();
    if (date) onPick(localDay(date));
  });
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: localInstant(day, NOON),
      onValueChange: (_, date) => finish(date),
      onDismiss: () => finish(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [day]);
  return null;
}

export const PhoneDatePicker = Platform.OS === 'android' ? CalendarDialog : InlineCalendar;
