import { isStillToCook, type LinkedDay } from '@zestover/core';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { recipeWords } from '../../i18n/cook';
import { shortDayText, weekdayText } from '../../i18n/formats';
import { weekWords } from '../../i18n/plan';
import { useToday } from '../../store/clock';
import { RecipeRow } from '../Cook/RecipeRow';

interface Props {
  day: LinkedDay;
  isRedoing: boolean;
  isLocked: boolean;
  onRedo(): void;
}

export function DayCard({ day, isRedoing, isLocked, onRedo }: Props) {
  const today = useToday();
  const { date, recipe, rescues } = day;
  const isAhead = isStillToCook(day, today);

  const heading = (
    <Row>
      <Column grow>
        <Text preset="overline" colour="mintText">
          {shortDayText(date)}
        </Text>
        <Text role="heading" aria-level={2} preset="section">
          {date === today ? weekWords.today : weekdayText(date)}
        </Text>
      </Column>
      {recipe?.lastCookedAt && <Tag look="green" label={weekWords.cooked} />}
      {isAhead && (
        <IconButton
          icon="refresh"
          label={weekWords.redo(weekdayText(date))}
          busy={isRedoing}
          disabled={isLocked}
          onPress={onRedo}
        />
      )}
    </Row>
  );

  if (!recipe) {
    return (
      <Card>
        {heading}
        <Text colour="body">{weekWords.unplanned}</Text>
      </Card>
    );
  }
  return (
    <RecipeRow recipe={recipe} above={heading}>
      <DinnerNotes day={day} />
      {rescues.length > 0 && (
        <Row>
          <Icon name="leaf" size={16} colour="mintText" />
          <Text preset="label" colour="mintText">
            {weekWords.rescues(rescues)}
          </Text>
        </Row>
      )}
    </RecipeRow>
  );
}

/** What the cook should know before starting on a dinner. */
export function DinnerNotes({ day: { gone, toThaw } }: { day: LinkedDay }) {
  return (
    <>
      {gone.length > 0 && <Banner tone="caution" title={weekWords.gone(gone)} />}
      {toThaw.length > 0 && (
        <Banner tone="note" title={recipeWords.thawFirst(toThaw.map(({ name }) => name))} />
      )}
    </>
  );
}
