import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import { useTheme } from '../../contexts/ThemeContext';
import { space } from '../../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { NotFound } from './NotFound';

interface LoadedProps<Data> {
  /** A query's result. Null data means that what was asked for isn't there. */
  query: { data: Data | null | undefined; isError: boolean; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** Shows a query's loading, error and not-found states, and otherwise its data. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactElement {
  const { common } = useStrings();
  const { colors } = useTheme();

  if (query.isError) {
    const { loadFailed, logbookIsSafe } = common.errors;
    return (
      <EmptyState icon="alert-circle-outline" title={loadFailed} message={logbookIsSafe}>
        <Button label={common.tryAgain} onPress={query.refetch} />
      </EmptyState>
    );
  }
  if (query.data === undefined) {
    return (
      <ActivityIndicator
        aria-label={common.loading}
        color={colors.brandInk}
        style={styles.spinner}
      />
    );
  }
  if (query.data === null) return <NotFound />;
  return <>{children(query.data)}</>;
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: space.section },
});
