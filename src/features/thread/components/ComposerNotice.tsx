import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components';
import { space } from '@/styles';

export function ComposerNotice(props: ComponentProps<typeof Notice>) {
  return (
    <View style={styles.inset}>
      <Notice {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.gutter, paddingBottom: 6 } });
