import { StyleSheet } from 'react-native';
import type { Problem } from '../api/problem';
import { commonWords } from '../i18n/common';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';
import { Column } from './Stack';

/** Stands in for data that the phone has never had, which is not the same as having none. */
export function NotLoaded({ problem, reload }: { problem?: Problem; reload(): unknown }) {
  if (!problem) {
    return (
      <Column centred style={styles.loading}>
        <Spinner size="large" />
      </Column>
    );
  }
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

const styles = StyleSheet.create({ loading: { flexGrow: 1, minHeight: 160 } });
