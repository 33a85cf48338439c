import { foldText, searchFoods, type Picture } from '@zestover/core';
import { memo, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { FoodPicture, pictureOf } from '../../components/FoodPicture';
import { Icon } from '../../components/Icon';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { pickerWords } from '../../i18n/cook';
import { capitalised, foodLabel } from '../../i18n/formats';
import { space } from '../../styles/theme';

const SUGGESTIONS = 6;
const PICTURE_SIZE = 26;

export function FoodSearch({ autoFocus, onPick }: { autoFocus?: boolean; onPick(name: string): void }) {
  const [query, setQuery] = useState('');
  const typed = capitalised(query.trim());
  const options = searchFoods(typed, SUGGESTIONS)
    .map(foodLabel)
    .map((name) => ({ name, label: name }));
  if (!options.some(({ name }) => foldText(name) === foldText(typed))) {
    options.push({ name: typed, label: pickerWords.useTyped(typed) });
  }

  function pick(name = '') {
    if (!typed) return;
    setQuery('');
    onPick(name);
  }

  return (
    <>
      <SearchField
        label={pickerWords.search}
        autoFocus={autoFocus}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => pick(options[0]?.name)}
      />
      {typed !== '' && (
        <Card style={styles.options}>
          {options.map(({ name, label }, position) => (
            // Keyed by position, so that each key typed reuses the rows.
            <Touchable key={position} style={styles.option} onPress={() => pick(name)}>
              <LatePicture picture={pictureOf({ name })} />
              <Text numberOfLines={2} grow>
                {label}
              </Text>
              <Icon name="add-circle" size={24} colour="mintText" />
            </Touchable>
          ))}
        </Card>
      )}
    </>
  );
}

/** The words answer a key first. A picture that must change is hidden until it has. */
const LatePicture = memo(function LatePicture({ picture }: { picture: Picture }) {
  const shown = useDeferredValue<Picture | null>(picture, null);
  return (
    <View style={[styles.picture, shown !== picture && styles.hidden]}>
      {shown && <FoodPicture picture={shown} size={PICTURE_SIZE} />}
    </View>
  );
});

const styles = StyleSheet.create({
  options: { gap: 0, paddingVertical: space.xs },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE },
  hidden: { opacity: 0 },
  option: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
