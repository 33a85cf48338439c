import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonWords } from '../i18n/common';
import { hideToast, useToast } from '../store/toast';
import { colours, corners, layout, shadows, space } from '../styles/theme';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SHOWN_MS = 4000;
const SHOWN_WITH_UNDO_MS = 8000;
/** Clears the tab bar and a screen's action strip. */
const LIFT = 92;

export function ToastHost() {
  const { toast } = useToast();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.undo ? SHOWN_WITH_UNDO_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function undo() {
    hideToast();
    toast?.undo?.();
  }

  return (
    <View role="status" aria-live="polite" style={[styles.host, { bottom: bottom + LIFT }]}>
      {toast && (
        <Row gap="md" style={[styles.pill, !toast.undo && styles.untouchable]}>
          <Text preset="label" colour="white" numberOfLines={4} style={styles.message}>
            {toast.message}
          </Text>
          {toast.undo && (
            <Touchable style={layout.centred} onPress={undo}>
              <Text preset="name" colour="mint">
                {commonWords.undo}
              </Text>
            </Touchable>
          )}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: space.side,
    right: space.side,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: space.side,
    borderRadius: corners.hero,
    backgroundColor: colours.panelRaised,
    boxShadow: shadows.lifted,
  },
  untouchable: { pointerEvents: 'none' },
  message: { marginVertical: 14 },
});
