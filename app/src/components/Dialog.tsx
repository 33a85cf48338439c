import { useState } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { commonWords } from '../i18n/common';
import { colours, corners, layout, space } from '../styles/theme';
import { Button } from './Button';
import { Row } from './Stack';
import { Text } from './Text';

export interface Question {
  title: string;
  message: string;
  confirm: string;
  cancel?: string;
  look?: 'mint' | 'destructive';
}

/** `ask` puts a question before an action. The caller draws `dialog`, so that it can sit above a sheet. */
export function useConfirmation() {
  const [asking, setAsking] = useState<Question & { action(): void }>();
  const close = () => setAsking(undefined);

  const dialog = asking && (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={asking.title}
      onRequestClose={close}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.middle}>
        <View style={styles.dialog}>
          <Text role="heading" preset="heading" centred>
            {asking.title}
          </Text>
          <Text colour="body" centred>
            {asking.message}
          </Text>
          <Row wrap gap="md">
            <Button grow look="plain" label={asking.cancel ?? commonWords.cancel} onPress={close} />
            <Button
              grow
              look={asking.look ?? 'destructive'}
              label={asking.confirm}
              onPress={() => {
                close();
                asking.action();
              }}
            />
          </Row>
        </View>
      </ScrollView>
    </Modal>
  );

  return { dialog, ask: (question: Question, action: () => void) => setAsking({ ...question, action }) };
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colours.scrim },
  middle: { ...layout.centred, flexGrow: 1, padding: space.side },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: space.lg,
    padding: space.section,
    borderRadius: corners.hero,
    backgroundColor: colours.white,
  },
});
