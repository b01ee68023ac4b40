import GitCommitHorizontal from 'lucide-react-native/icons/git-commit-horizontal';
import { useCallback } from 'react';
import { Card, Icon, ListGap, openTarget, PagedList, Text } from '@/components';
import { splitMessage, type Commit } from '@/domain/commit';
import { shortSha } from '@/domain/pull';
import { relativeTime } from '@/locales/time';
import { commitList } from '@/queries/commits';
import { usePagedQuery } from '@/queries/usePagedQuery';
import { t } from '../strings';

export function CommitList({ repo }: { repo: string }) {
  const spec = commitList(repo);
  const list = usePagedQuery(spec);
  const renderRow = useCallback(
    ({ sha, message, authorName, date }: Commit) => (
      <Card
        leading={<Icon glyph={GitCommitHorizontal} ink="muted" />}
        onPress={() => openTarget({ type: 'commit', repo, sha })}
      >
        <Text variant="title" numberOfLines={2}>
          {splitMessage(message).subject}
        </Text>
        <Text variant="caption" ink="muted">
          {[authorName, relativeTime(date), shortSha(sha)].join(' • ')}
        </Text>
      </Card>
    ),
    [repo],
  );
  return (
    <PagedList
      // A recycled row keeps its old place in the reading order, so a new newest commit starts afresh.
      key={list.rows[0]?.sha}
      list={list}
      keyOf={spec.keyOf}
      renderRow={renderRow}
      header={<ListGap />}
      empty={{ icon: GitCommitHorizontal, title: t('none') }}
    />
  );
}
