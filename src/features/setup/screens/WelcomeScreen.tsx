import { router } from 'expo-router';
import GitPullRequestArrow from 'lucide-react-native/icons/git-pull-request-arrow';
import House from 'lucide-react-native/icons/house';
import PenLine from 'lucide-react-native/icons/pen-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';

import { Button, Icon, Screen, ScrollBody, Text } from '@/components';
import { defineStyles, radius, space } from '@/styles';

import { t } from '../strings';

const promises = [
  { name: 'direct', glyph: ShieldCheck },
  { name: 'twoAddresses', glyph: House },
  { name: 'words', glyph: PenLine },
] as const;

export function WelcomeScreen() {
  const styles = useStyles();
  return (
    <Screen title="" root hideBars>
      <ScrollBody>
        <View style={styles.page}>
          <View style={styles.pitch}>
            <View style={styles.mark}>
              <Icon glyph={GitPullRequestArrow} size={36} ink="onHue" />
            </View>
            <Text role="heading" variant="display">
              {t('welcomeTitle')}
            </Text>
            <Text variant="label" ink="muted">
              {t('welcomeText')}
            </Text>
          </View>
          {promises.map(({ name, glyph }) => (
            <View key={name} style={styles.promise}>
              <Icon glyph={glyph} size={24} ink="accent" />
              <View style={styles.words}>
                <Text variant="title">{t(`${name}Title`)}</Text>
                <Text ink="muted">{t(`${name}Text`)}</Text>
              </View>
            </View>
          ))}
        </View>
        <Button label={t('connect')} onPress={() => router.push('/setup')} />
      </ScrollBody>
    </Screen>
  );
}

const useStyles = defineStyles((palette) => ({
  page: { flexGrow: 1, justifyContent: 'center', gap: space.xl, paddingHorizontal: space.sm },
  pitch: { gap: space.md, marginBottom: space.md },
  mark: {
    alignSelf: 'flex-start',
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: palette.accent,
  },
  promise: { flexDirection: 'row', gap: space.lg },
  words: { flex: 1, gap: 2 },
}));
