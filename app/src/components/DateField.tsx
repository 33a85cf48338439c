import { addDays, dayField, type Day } from '@zestover/core';
import { useState } from 'react';
import { useDevice } from '../hooks/contexts';
import { commonWords } from '../i18n/common';
import { dayText } from '../i18n/formats';
import { useToday } from '../store/clock';
import { Button, IconButton } from './Button';
import { Labelled } from './Field';
import { Row } from './Stack';

interface Props {
  label: string;
  hint?: string;
  day: Day;
  onChange(day: Day): void;
}

export function DateField({ label, hint, day, onChange }: Props) {
  const { DatePicker } = useDevice();
  const thisYear = useToday().slice(0, 4);
  const [isPicking, setPicking] = useState(false);

  function pick(picked: Day) {
    if (dayField.safeParse(picked).success) onChange(picked);
  }

  return (
    <Labelled label={label} hint={hint}>
      <Row>
        <IconButton icon="remove" label={commonWords.dayEarlier} onPress={() => pick(addDays(day, -1))} />
        <Button
          small
          grow
          look="plain"
          icon="calendar-outline"
          label={dayText(day).replace(` ${thisYear}`, '')}
          aria-label={`${label}: ${dayText(day)}`}
          aria-expanded={isPicking}
          onPress={() => setPicking(!isPicking)}
        />
        <IconButton icon="add" label={commonWords.dayLater} onPress={() => pick(addDays(day, 1))} />
      </Row>
      {isPicking && <DatePicker label={label} day={day} onPick={pick} onClose={() => setPicking(false)} />}
    </Labelled>
  );
}
