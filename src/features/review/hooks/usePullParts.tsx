import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import GitMerge from 'lucide-react-native/icons/git-merge';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { ErrorState, LoadingState, type StripAction } from '@/components';
import { itemKey, type Item } from '@/domain/item';
import { diffPrefetch } from '@/queries/diff';
import { prefetchWhenIdle } from '@/queries/prefetch';
import { refreshPull } from '@/queries/pull';
import { repositoryQuery } from '@/queries/repository';
import { useMe } from '@/queries/useAccount';
import { MergeDialog } from '../components/MergeDialog';
import { ReviewerPicker } from '../components/ReviewerPicker';
import { REQUEST_REVIEW_ACTION } from '../page/glance';
import { FilesChanged } from '../screens/FilesChanged';
import { ReviewForm } from '../screens/ReviewForm';
import { t } from '../strings';
import { useConversationParts } from './useConversationParts';
import { useReviewBlock } from './useReviewBlock';
import { useDraftPart } from './useReviewDraft';
import { useSeenPull } from './useSeenPull';

interface Place {
  section?: string;
  overlay?: 'merge' | 'reviewers';
}

/** The open tab and dialog, which start afresh when the screen steps to another item. */
function usePlace(key: string) {
  const [held, hold] = useState<Place & { key: string }>();
  const place: Place = held?.key === key ? held : {};
  function go(change: Place): void {
    Keyboard.dismiss();
    hold((now) => ({ ...(now?.key === key && now), ...change, key }));
  }
  return [place, go] as const;
}

/** Everything that a pull request adds to the item screen, and the dialog that is open over it. */
export function usePullParts(repo: string, number: number, item: Item | undefined) {
  const ref = useMemo(() => ({ repo, number }), [repo, number]);
  const key = itemKey(ref);
  const [{ section, overlay }, go] = usePlace(key);
  const { seen, error, retry } = useSeenPull(
    ref,
    section === 'files' || section === 'review' || overlay === 'merge',
  );
  const pull = seen?.pull;
  const me = useMe();
  const repository = useQuery({ ...repositoryQuery(repo), enabled: false }).data;
  const blockedBy = useReviewBlock(repo, 'send');
  const draftCount = useDraftPart(ref, 'comments').length;
  const isOpen = item?.state === 'open';
  const mayRequest = isOpen && !blockedBy && (Boolean(repository?.canPush) || item.author.id === me.id);
  const conversation = useConversationParts(ref, pull, item?.author.id, mayRequest);

  useFocusEffect(
    useCallback(() => pull && prefetchWhenIdle(diffPrefetch(ref, pull), 'thisScreen'), [ref, pull]),
  );

  // Closing, reopening and a new title change what can be merged.
  const isBehindItem = pull && item && (pull.open !== isOpen || pull.draft !== item.draft);
  const changedAt = item?.updatedAt;
  useEffect(() => {
    if (isBehindItem) void refreshPull(ref);
  }, [isBehindItem, changedAt, ref]);

  const onRefresh = () => refreshPull(ref);
  const open = (next: string) => () => go({ section: next, overlay: undefined });
  const close = () => go({ overlay: undefined });
  const waiting = error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />;
  const merge: StripAction = {
    icon: GitMerge,
    label: t('merge'),
    hue: 'merged',
    blockedBy: blockedBy ?? (repository && !repository.canPush ? t('noPush') : undefined),
    onPress: () => go({ overlay: 'merge' }),
  };

  return {
    extras: {
      ...conversation,
      section,
      onSection: (next: string) => go({ section: next }),
      sections: [
        {
          key: 'files',
          label: t('filesChanged'),
          count: pull?.fileCount,
          content: seen ? (
            <FilesChanged
              key={key}
              seen={seen}
              active={section === 'files'}
              onRefresh={onRefresh}
              onReview={open('review')}
            />
          ) : (
            waiting
          ),
        },
        {
          key: 'review',
          label: t('review'),
          count: draftCount || undefined,
          content: seen ? (
            <ReviewForm
              key={key}
              seen={seen}
              onShowFiles={open('files')}
              onSubmitted={open('conversation')}
            />
          ) : (
            waiting
          ),
        },
      ],
      actions: isOpen ? [merge] : [],
      onAction: (action: string) => action === REQUEST_REVIEW_ACTION && go({ overlay: 'reviewers' }),
      onRefresh,
    },
    overlay: item && (
      <>
        {overlay === 'merge' && seen && (
          <MergeDialog seen={seen} item={item} onShowFiles={open('files')} onClose={close} />
        )}
        {overlay === 'reviewers' && <ReviewerPicker item={ref} authorId={item.author.id} onClose={close} />}
      </>
    ),
  };
}
