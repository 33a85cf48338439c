import { StyleSheet, View } from 'react-native';
import type { Problem } from '../api/problem';
import { commonWords } from '../i18n/common';
import { colours, corners, disc, layout, space, TARGET } from '../styles/theme';
import { EmptyState } from './EmptyState';
import { Column, Row } from './Stack';

/** Stands in for data that the phone has never had, which is not the same as having none. */
export function NotLoaded({ problem, reload }: { problem?: Problem; reload(): unknown }) {
  if (!problem) return <GhostRows />;
  const isOffline = problem.code === 'offline';
  return (
    <EmptyState
      picture="satellite-antenna"
      title={isOffline ? commonWords.needsInternet : commonWords.notLoaded}
      message={isOffline ? commonWords.notLoadedYet : problem.message}
      action={{ label: commonWords.retry, onPress: reload }}
    />
  );
}

function GhostRows() {
  return (
    <Column accessible role="progressbar" aria-label={commonWords.loading} gap="md">
      {[1, 0.6, 0.3].map((opacity) => (
        <Row key={opacity} gap="md" style={[styles.row, { opacity }]}>
          <View style={disc(TARGET, 'mintWash')} />
          <Column grow gap="sm">
            <View style={[styles.line, { width: '70%' }]} />
            <View style={[styles.line, { width: '40%' }]} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.md, borderRadius: corners.row, backgroundColor: colours.white },
  line: { ...layout.slanted, height: 12, borderRadius: 4, backgroundColor: colours.hairline },
});
