import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Notice } from '@/components';
import { space } from '@/styles';

/** Of the window's height. With large text the notice scrolls, so it never pushes the input off the screen. */
const LARGEST_SHARE = 0.23;

export function ComposerNotice(props: ComponentProps<typeof Notice>) {
  const maxHeight = useWindowDimensions().height * LARGEST_SHARE;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.inset, { maxHeight }]}
    >
      <Notice {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ inset: { flexGrow: 0, marginHorizontal: space.gutter, marginBottom: 6 } });
