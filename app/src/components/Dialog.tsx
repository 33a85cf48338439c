import { useState } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { commonWords } from '../i18n/common';
import { colours, corners, layout, space } from '../styles/theme';
import { Button } from './Button';
import { Row } from './Stack';
import { Text } from './Text';

interface Question {
  title: string;
  message: string;
  confirm: string;
  cancel?: string;
  look?: 'mint' | 'destructive';
}

interface Props {
  question: Question;
  onCancel(): void;
  onConfirm(): void;
}

export function QuestionCard({ question, onCancel, onConfirm }: Props) {
  return (
    <ScrollView style={styles.scrim} contentContainerStyle={styles.middle}>
      <View style={styles.dialog}>
        <Text role="heading" preset="heading" centred>
          {question.title}
        </Text>
        <Text colour="body" centred>
          {question.message}
        </Text>
        <Row wrap gap="md">
          <Button grow look="plain" label={question.cancel ?? commonWords.cancel} onPress={onCancel} />
          <Button grow look={question.look ?? 'destructive'} label={question.confirm} onPress={onConfirm} />
        </Row>
      </View>
    </ScrollView>
  );
}

/** `ask` puts a question before an action. The caller draws `dialog`. */
export function useConfirmation() {
  const [asking, setAsking] = useState<Question & { action(): void }>();
  const close = () => setAsking(undefined);

  function confirm() {
    close();
    asking?.action();
  }

  const dialog = asking && (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={asking.title}
      onRequestClose={close}
    >
      <QuestionCard question={asking} onCancel={close} onConfirm={confirm} />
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
