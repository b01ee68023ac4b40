import BookMarked from 'lucide-react-native/icons/book-marked';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, openTarget, Pill, Text } from '@/components';
import type { Repository } from '@/domain/repository';
import { relativeTime } from '@/locales/time';
import { noteRepository } from '@/queries/repository';
import { space } from '@/styles';
import { t } from '../strings';

export const RepositoryRow = memo(function RepositoryRow({ repository }: { repository: Repository }) {
  const { fullName, description, stars, updatedAt, archived } = repository;
  const facts = [t('stars', { count: stars }), t('updated', { when: relativeTime(updatedAt) })];
  return (
    <Card
      leading={<Icon glyph={BookMarked} ink="muted" />}
      onPress={() => {
        noteRepository(repository);
        openTarget({ type: 'repository', repo: fullName });
      }}
    >
      <View style={styles.name}>
        <Text variant="title">{fullName}</Text>
        {repository.private && <Pill text={t('private')} />}
      </View>
      {description ? <Text numberOfLines={2}>{description}</Text> : null}
      <Text variant="caption" ink="muted">
        {(archived ? [t('archived'), ...facts] : facts).join(' • ')}
      </Text>
    </Card>
  );
});

const styles = StyleSheet.create({
  name: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.xs },
});
