import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { linkStore } from '@/stores/link';
import { space } from '@/styles';
import { Text } from './Text';

interface Props {
  actions: readonly { blockedBy?: string | null }[];
  align: 'center' | 'right';
}

/** Says once why some of a group's actions are disabled. Offline, the bar has said it already. */
export function BlockedReasons({ actions, align }: Props) {
  const offline = useStore(linkStore, (link) => link.offline);
  if (offline) return null;
  const reasons = new Set(actions.flatMap(({ blockedBy }) => blockedBy || []));
  return [...reasons].map((reason) => (
    <Text key={reason} variant="caption" ink="muted" style={[styles.reason, { textAlign: align }]}>
      {reason}
    </Text>
  ));
}

const styles = StyleSheet.create({
  reason: { flexShrink: 0, paddingHorizontal: space.lg, paddingBottom: space.xs },
});
