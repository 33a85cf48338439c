import { commonWords } from '../i18n/common';
import { IconButton } from './Button';
import { Row } from './Stack';
import { Text } from './Text';

interface Props {
  label: string;
  value: number;
  max: number;
  textOf(value: number): string;
  onChange(value: number): void;
}

export function Stepper({ label, value, max, textOf, onChange }: Props) {
  return (
    <Row>
      <IconButton
        icon="remove"
        label={commonWords.less(label)}
        disabled={value <= 1}
        onPress={() => onChange(value - 1)}
      />
      <Text preset="section" aria-live="polite" centred grow>
        {textOf(value)}
      </Text>
      <IconButton
        icon="add"
        label={commonWords.more(label)}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}
