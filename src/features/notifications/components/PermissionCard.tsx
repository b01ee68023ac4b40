import BellRing from 'lucide-react-native/icons/bell-ring';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button, Card, Icon, showFailure, Text } from '@/components';
import { askPermission } from '@/poll/schedule';
import { pollStore } from '@/stores/pollState';
import { space } from '@/styles';

import { t } from '../strings';
import { usePermission } from '../hooks/usePermission';

const dismiss = () => pollStore.setState({ permissionPrompt: 'dismissed' });

/** Asks once, after setup. Settings offers the same later. */
export function PermissionCard() {
  const isDue = useStore(pollStore, ({ permissionPrompt }) => permissionPrompt === 'due');
  if (usePermission() !== 'askable' || !isDue) return null;
  return (
    <Card leading={<Icon glyph={BellRing} ink="accent" />}>
      <Text variant="title">{t('cardTitle')}</Text>
      <Text ink="muted">{t('why')}</Text>
      <View style={styles.buttons}>
        <Button label={t('allow')} onPress={() => void askPermission().catch(showFailure)} />
        <Button kind="plain" label={t('notNow')} onPress={dismiss} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, paddingTop: space.sm },
});
