import { router } from 'expo-router';
import { memo } from 'react';

import { Avatar, Card, Text } from '@/components';
import type { Activity } from '@/domain/activity';
import { routeTo } from '@/domain/target';
import { relativeTime } from '@/locales/time';

import { actions, actionText } from '../strings';

const isKnown = (action: string): action is keyof typeof actions => Object.hasOwn(actions, action);

function whatHappened({ action, ref, commits, target }: Activity): string {
  if (action === 'commit_repo' && commits > 0) return actionText('pushed', { count: commits, ref });
  return actionText(isKnown(action) ? action : 'unknown', {
    ref,
    number: target.type === 'item' ? target.number : '',
  });
}

export const ActivityRow = memo(function ActivityRow({ activity }: { activity: Activity }) {
  const { actor, summary, repo, createdAt, target } = activity;
  return (
    <Card leading={<Avatar person={actor} size={32} />} onPress={() => router.push(routeTo(target))}>
      <Text>
        <Text variant="strong">{actor.login}</Text> {whatHappened(activity)}
      </Text>
      {summary ? <Text numberOfLines={1}>{summary}</Text> : null}
      <Text variant="caption" ink="muted" numberOfLines={1} ellipsizeMode="middle">
        {`${repo} • ${relativeTime(createdAt)}`}
      </Text>
    </Card>
  );
});
