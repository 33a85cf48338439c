import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { Bar } from '../../components/Bar';
import { Button } from '../../components/Button';
import { Body, Page } from '../../components/Screen';
import { TabTitle } from '../../components/TabTitle';
import { Text } from '../../components/Text';
import { preferenceWords } from '../../i18n/account';
import { commonWords } from '../../i18n/common';
import { AllergyFields, DietFields, TasteFields } from '../Profile/PreferenceFields';
import { usePreferencesForm } from '../Profile/use-preferences-form';

const STEPS = [
  { ...preferenceWords.dietStep, Fields: DietFields },
  { ...preferenceWords.allergyStep, Fields: AllergyFields },
  { ...preferenceWords.tasteStep, Fields: TasteFields },
] as const;

export function WizardScreen() {
  const { control, save } = usePreferencesForm();
  const [step, setStep] = useState(0);
  const { title, detail, Fields } = STEPS[step] ?? STEPS[0];
  const isLast = step === STEPS.length - 1;

  useEffect(() => {
    if (Platform.OS !== 'android' || step === 0) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStep(step - 1);
      return true;
    });
    return () => subscription.remove();
  }, [step]);

  return (
    <Page
      actions={
        <>
          {step > 0 && (
            <Button grow look="plain" label={commonWords.back} onPress={() => setStep(step - 1)} />
          )}
          <Button
            grow
            label={isLast ? preferenceWords.finish : preferenceWords.next}
            onPress={isLast ? save : () => setStep(step + 1)}
          />
        </>
      }
    >
      <Body key={step}>
        <TabTitle overline={preferenceWords.step(step + 1, STEPS.length)} title={title} />
        <Bar share={(step + 1) / STEPS.length} />
        <Text colour="body">{detail}</Text>
        <Fields control={control} />
      </Body>
    </Page>
  );
}
