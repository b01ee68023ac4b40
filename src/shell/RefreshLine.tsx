import { useIsFetching, type Query } from '@tanstack/react-query';
import { View } from 'react-native';
import { defineStyles } from '@/styles';
import { t } from './strings';

const FRESH_MS = 60_000;

const showsOldData = ({ state }: Query) =>
  state.data !== undefined && Date.now() - state.dataUpdatedAt > FRESH_MS;

/** Runs along the tab bar while saved data stands in for what is being read. */
export function RefreshLine() {
  const styles = useStyles();
  if (useIsFetching({ type: 'active', predicate: showsOldData }) === 0) return null;
  return <View role="progressbar" aria-label={t('refreshing')} style={styles.line} />;
}

const useStyles = defineStyles((palette) => ({
  line: { position: 'absolute', top: -1, left: 0, right: 0, height: 2, backgroundColor: palette.accent },
}));
