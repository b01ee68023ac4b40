import Bell from 'lucide-react-native/icons/bell';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import { IconButton, Pill, showFailure, Text } from '@/components';
import type { Repository } from '@/domain/repository';
import { useWatch } from '@/queries/inbox';
import { useStar } from '@/queries/star';
import { useWriteBlock } from '@/queries/useAccount';
import { space } from '@/styles';
import { t } from '../strings';

export function RepositorySummary({ repo, repository }: { repo: string; repository?: Repository }) {
  const star = useStar(repo, showFailure);
  const watch = useWatch(repo);
  const starBlock = useWriteBlock('user', 'repository');
  return (
    <View style={styles.summary}>
      <View style={styles.words}>
        {repository?.description ? <Text numberOfLines={2}>{repository.description}</Text> : null}
        <View style={styles.facts}>
          {repository?.private && <Pill text={t('private')} />}
          {repository?.archived && <Pill text={t('archived')} hue="warning" />}
          {repository && star.offered && <Text ink="muted">{t('stars', { count: repository.stars })}</Text>}
        </View>
      </View>
      <IconButton
        icon={Bell}
        label={t('watch')}
        ink={watch.watching ? 'accent' : 'text'}
        toggled={watch.watching ?? false}
        disabled={watch.watching === undefined}
        blockedBy={watch.blockedBy}
        onPress={() => void watch.setWatching(!watch.watching).catch(showFailure)}
      />
      {star.offered && (
        <IconButton
          icon={Star}
          label={t('star')}
          ink={star.starred ? 'warning' : 'text'}
          toggled={star.starred ?? false}
          disabled={star.starred === undefined || !repository}
          blockedBy={starBlock}
          onPress={star.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg, paddingRight: space.xs },
  words: { flex: 1, gap: space.xs, paddingVertical: space.xs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
