import { StyleSheet, View } from 'react-native';

import { Tap, Text } from '@/components';
import { size, space } from '@/styles';

import { t } from '../strings';

/** The line above the rows: how many there are, and the button that does what a long press does. */
export function ListSummary({ text, onSelect }: { text: string; onSelect?: () => void }) {
  return (
    <View style={styles.line}>
      <Text variant="caption" ink="muted" aria-live="polite">
        {text}
      </Text>
      {onSelect && (
        <Tap style={styles.select} onPress={() => onSelect()}>
          <Text variant="strong" ink="accent">
            {t('select')}
          </Text>
        </Tap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.lg,
  },
  select: { minHeight: size.touch, justifyContent: 'center', paddingHorizontal: space.lg },
});
