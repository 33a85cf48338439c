import { createContext, use, useEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonWords } from '../i18n/common';
import { colours, corners, layout, space } from '../styles/theme';
import { IconButton } from './Button';
import { QuestionCard } from './Dialog';
import { Row } from './Stack';
import { Text } from './Text';

const SheetContext = createContext<{ close(): void; hasUnsaved: RefObject<boolean> } | undefined>(undefined);

/** A bottom sheet. It shows one SheetPage at a time, since iOS cannot swap one modal for another at once. */
export function Sheet({ label, onClose, children }: { label: string; onClose(): void; children: ReactNode }) {
  const { top, bottom } = useSafeAreaInsets();
  const [isAsking, setAsking] = useState(false);
  const hasUnsaved = useRef(false);

  function close() {
    Keyboard.dismiss();
    if (hasUnsaved.current) setAsking(!isAsking);
    else onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={close}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, isAsking && styles.hidden]}>
        <View
          style={[layout.fill, { minHeight: top + space.md }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={close}
        />
        <View style={[styles.sheet, { paddingBottom: bottom }]}>
          <SheetContext value={{ close, hasUnsaved }}>{children}</SheetContext>
        </View>
      </KeyboardAvoidingView>
      {isAsking && (
        <QuestionCard question={commonWords.discard} onCancel={() => setAsking(false)} onConfirm={onClose} />
      )}
    </Modal>
  );
}

interface PageProps {
  title: string;
  /** Closing the sheet then asks first. */
  hasUnsaved?: boolean;
  actions?: ReactNode;
  children: ReactNode;
}

export function SheetPage({ title, hasUnsaved = false, actions, children }: PageProps) {
  const sheet = use(SheetContext);
  useEffect(() => {
    if (sheet) sheet.hasUnsaved.current = hasUnsaved;
  });

  return (
    <>
      <Row style={styles.header}>
        <Text role="heading" preset="heading" numberOfLines={2} grow>
          {title}
        </Text>
        <IconButton icon="close" label={commonWords.close} onPress={() => sheet?.close()} />
      </Row>
      <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0} contentContainerStyle={styles.body}>
        {children}
      </ScrollView>
      {actions && <Divider />}
      {actions && (
        <Row wrap centred gap="md" style={styles.actions}>
          {actions}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colours.scrim },
  hidden: { display: 'none' },
  sheet: {
    ...layout.column,
    flexShrink: 1,
    backgroundColor: colours.white,
    borderTopLeftRadius: corners.hero,
    borderTopRightRadius: corners.hero,
  },
  header: { paddingHorizontal: space.side, paddingTop: space.lg, paddingBottom: space.sm },
  body: { gap: space.md, paddingHorizontal: space.side, paddingTop: space.xs, paddingBottom: space.lg },
  actions: {
    paddingHorizontal: space.side,
    paddingVertical: space.md,
  },
});
