import type { DatePickerProps } from '../../../app/src/device/device';
import { colours, corners, fonts, space } from '../../../app/src/styles/theme';

const style = {
  minHeight: 46,
  padding: `0 ${space.lg}px`,
  border: `1px solid ${colours.outline}`,
  borderRadius: corners.field,
  font: `16px ${fonts.regular}`,
};

export function BrowserDatePicker({ label, day, onPick, onClose }: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label={label}
      autoFocus
      defaultValue={day}
      style={style}
      onChange={({ target }) => onPick(target.value)}
      onKeyDown={({ key }) => key === 'Enter' && onClose()}
    />
  );
}
