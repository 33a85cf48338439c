import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonWords } from '../i18n/common';
import { colours, layout, space, TARGET, type Colour } from '../styles/theme';
import { IconButton } from './Button';
import { Row } from './Stack';
import { Text } from './Text';

interface PageProps {
  colour?: Colour;
  /** The main actions, kept in a strip at the bottom. */
  actions?: ReactNode;
  children: ReactNode;
}

/** Keeps its content clear of the notch, the home bar and the keyboard. */
export function Page({ colour = 'page', actions, children }: PageProps) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        layout.fill,
        { backgroundColor: colours[colour], paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {children}
      {actions && (
        <View style={[styles.strip, { paddingBottom: bottom }]}>
          <Divider />
          <Row wrap centred gap="md" style={styles.actions}>
            {actions}
          </Row>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

/** A pushed screen, under the header with the round back button. */
export function Screen({
  title,
  corner,
  children,
  ...page
}: PageProps & { title: string; corner?: ReactNode }) {
  const navigation = useNavigation();
  const isDark = page.colour === 'panel';
  return (
    <Page {...page}>
      <Row style={styles.header}>
        <IconButton
          icon="chevron-back"
          look={isDark ? 'dark' : 'plain'}
          label={commonWords.back}
          onPress={navigation.goBack}
        />
        <Text role="heading" preset="section" colour={isDark ? 'white' : 'ink'} centred grow>
          {title}
        </Text>
        <View style={styles.corner}>{corner}</View>
      </Row>
      {children}
    </Page>
  );
}

/** The props that make a ScrollView or a list the body of a page. */
export function useScrollingBody(): ScrollViewProps {
  const { bottom } = useSafeAreaInsets();
  return {
    style: layout.fill,
    contentContainerStyle: [styles.body, { paddingBottom: bottom + space.section }],
    keyboardShouldPersistTaps: 'handled',
    // Lets a keyboard scroll a page that holds no control.
    tabIndex: 0,
  };
}

export function Body({ children }: { children: ReactNode }) {
  return <ScrollView {...useScrollingBody()}>{children}</ScrollView>;
}

const styles = StyleSheet.create({
  header: { ...layout.column, paddingHorizontal: space.lg, paddingVertical: space.sm },
  corner: { minWidth: TARGET },
  body: { ...layout.column, flexGrow: 1, gap: space.md, paddingHorizontal: space.side, paddingTop: space.sm },
  strip: { backgroundColor: colours.white },
  actions: { ...layout.column, paddingHorizontal: space.side, paddingVertical: space.md },
});
