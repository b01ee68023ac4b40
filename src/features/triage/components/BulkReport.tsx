import { ScrollView, StyleSheet, View } from 'react-native';

import { Notice } from '@/components';
import { space } from '@/styles';

import { failureLine, type BulkEdit } from '../hooks/useBulkEdit';
import { t } from '../strings';

/** How far an edit of several items has come, and afterwards which of them failed. */
export function BulkReport({ bulk: { progress, failed, forgetFailures } }: { bulk: BulkEdit }) {
  if (progress) {
    return (
      <View style={styles.report}>
        <Notice title={t('progress', { done: progress.done + 1, total: progress.total })} />
      </View>
    );
  }
  return (
    <ScrollView style={styles.scroller} contentContainerStyle={styles.report}>
      <Notice
        tone="error"
        title={t('failedMany', { count: failed.length })}
        detail={failed.map(failureLine).join('\n')}
        action={{ label: t('acknowledge'), onPress: forgetFailures }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { maxHeight: 240 },
  report: { padding: space.gutter },
});
