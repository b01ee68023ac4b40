import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { defineStyles } from '@/styles';
import { PlacementContext, useIsWide } from './placement';

/** On a wide window, puts the detail beside the list. The list keeps its place when the width changes. */
export function SplitView({ list, detail }: { list: ReactNode; detail: ReactNode }) {
  const styles = useStyles();
  const wide = useIsWide();
  return (
    <View style={styles.split}>
      <View style={wide ? styles.list : styles.fill}>{list}</View>
      {wide && (
        <View style={styles.fill}>
          <PlacementContext value="pane">{detail}</PlacementContext>
        </View>
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  split: { flex: 1, flexDirection: 'row', backgroundColor: palette.page },
  fill: { flex: 1 },
  list: {
    width: '38%',
    minWidth: 340,
    maxWidth: 440,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderColor: palette.line,
  },
}));
