import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { Button } from '../../components/Button';
import { useConfirmation } from '../../components/Dialog';
import { Body, Screen } from '../../components/Screen';
import { preferenceWords } from '../../i18n/account';
import { commonWords } from '../../i18n/common';
import type { ScreenProps } from '../../navigation/routes';
import { showToast } from '../../store/toast';
import { AllergyFields, DietFields, TasteFields } from './PreferenceFields';
import { usePreferencesForm } from './use-preferences-form';

export function PreferencesScreen({ navigation }: ScreenProps<'Preferences'>) {
  const { control, save, isDirty, isSaved } = usePreferencesForm();
  const { ask, dialog } = useConfirmation();

  usePreventRemove(isDirty && !isSaved, ({ data }) =>
    ask(commonWords.discard, () => navigation.dispatch(data.action)),
  );

  useEffect(() => {
    if (!isSaved) return;
    showToast(preferenceWords.saved);
    navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <Screen title={preferenceWords.title} actions={<Button grow label={commonWords.save} onPress={save} />}>
      <Body>
        <DietFields control={control} />
        <AllergyFields control={control} />
        <TasteFields control={control} />
      </Body>
      {dialog}
    </Screen>
  );
}
