import { useIsFetching, type Query } from '@tanstack/react-query';
import { View } from 'react-native';
import { defineStyles } from '@/styles';
import { t } from './strings';

const FRESH_MS = 60_000;

// Asked at each change in the cache, so the slow test of observers comes last.
const showsOldData = (query: Query) =>
  query.state.data !== undefined && Date.now() - query.state.dataUpdatedAt > FRESH_MS && query.isActive();

/** Runs along the tab bar while saved data stands in for what is being read. */
export function RefreshLine() {
  const styles = useStyles();
  if (useIsFetching({ predicate: showsOldData }) === 0) return null;
  return <View role="progressbar" aria-label={t('refreshing')} style={styles.line} />;
}

const useStyles = defineStyles((palette) => ({
  line: { position: 'absolute', top: -1, left: 0, right: 0, height: 2, backgroundColor: palette.accent },
}));
