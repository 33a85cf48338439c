import { addDays, isStillToCook, type WeekPlan } from '@zestover/core';
import { useDeferredValue } from 'react';
import { Banner } from '../../components/Banner';
import { Text } from '../../components/Text';
import { useKnown } from '../../hooks/use-resource';
import { cookWords } from '../../i18n/cook';
import { weekWords } from '../../i18n/plan';
import { useToday } from '../../store/clock';
import { DinnerNotes } from '../Plan/DayCard';
import { useLinkedWeek } from '../Plan/use-planning';
import { RecipeRow } from './RecipeRow';

/** Tonight's dinner, and what must leave the freezer for tomorrow's. */
export function Tonight({ week }: { week: WeekPlan }) {
  const today = useToday();
  // Sharing out a large fridge must not hold up the tab.
  const linked = useLinkedWeek(week, useDeferredValue(useKnown('fridge') ?? null, null) ?? undefined);
  const recipe = week.days.find((day) => day.date === today && isStillToCook(day, today))?.recipe;
  const tonight = linked.find(({ date }) => date === today);
  const toThaw = linked.find(({ date }) => date === addDays(today, 1))?.toThaw ?? [];

  return (
    <>
      {recipe && (
        <RecipeRow
          recipe={recipe}
          above={
            <Text preset="overline" colour="mintText">
              {cookWords.tonight}
            </Text>
          }
        >
          {tonight && <DinnerNotes day={tonight} />}
        </RecipeRow>
      )}
      {toThaw.length > 0 && (
        <Banner tone="note" title={weekWords.thawForTomorrow(toThaw.map(({ name }) => name))} />
      )}
    </>
  );
}
