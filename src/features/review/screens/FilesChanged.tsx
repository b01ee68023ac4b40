import FileCheck from 'lucide-react-native/icons/file-check';
import GitCommit from 'lucide-react-native/icons/git-commit-horizontal';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, ErrorState, Notice } from '@/components';
import { HtmlFrame } from '@/components/frame';
import { revisionKey, shortSha } from '@/domain/pull';
import { reviewDraftKey } from '@/domain/reviewDraft';
import { webPathTo } from '@/domain/target';
import { browserText } from '@/locales/browser';
import { failureText } from '@/locales/failures';
import { diffCss } from '@/markup/diff/css';
import { useDiff } from '@/queries/diff';
import { openOnForge } from '@/queries/useAddress';
import { useHasDraft } from '@/queries/useDraft';
import { space } from '@/styles';
import { DiffLines } from '../components/DiffLines';
import { MovedNotice } from '../components/MovedNotice';
import type { SeenPull } from '../hooks/useSeenPull';
import { fileListBlocks } from '../page/diffBlocks';
import { t } from '../strings';

interface Props {
  seen: SeenPull;
  /** Whether this is the open tab. */
  active: boolean;
  onRefresh: () => unknown;
  onReview: () => void;
}

const NO_FILES: never[] = [];

const Bar = ({ children }: { children: ReactNode }) => <View style={styles.bar}>{children}</View>;

export function FilesChanged({ seen, active, onRefresh, onReview }: Props) {
  const { item, pull, revision, moved, showNewest } = seen;
  const { diff, firstFiles, isGone, error, retry } = useDiff(item, revision, pull);
  const hasDraft = useHasDraft(reviewDraftKey(item));
  const openInBrowser = () => openOnForge(`${webPathTo({ type: 'item', kind: 'pull', ...item })}/files`);

  // With no diff to keep on screen and nothing written about it, the newest is the one to show.
  const skipsAhead = isGone && !hasDraft && active;
  const skipAhead = useEffectEvent(showNewest);
  useEffect(() => {
    if (skipsAhead) skipAhead();
  }, [skipsAhead]);

  if (isGone && hasDraft) {
    return (
      <EmptyState
        icon={GitCommit}
        hue="warning"
        title={t('newCommits')}
        detail={t('goneDetail', { commit: shortSha(revision.head) })}
        action={{ label: t('showNewest'), onPress: showNewest }}
      />
    );
  }

  function body(): ReactNode {
    if (diff?.tooLarge) {
      return (
        <>
          <Bar>
            <Notice
              title={failureText('tooLarge')}
              action={{ label: browserText('open'), onPress: openInBrowser }}
            />
          </Bar>
          <HtmlFrame
            title={t('filesChanged')}
            blocks={fileListBlocks(diff.files, pull, revision)}
            css={diffCss(true)}
            onRefresh={onRefresh}
          />
        </>
      );
    }
    if (!diff && error) return <ErrorState error={error} onRetry={retry} />;
    if (diff?.files.length === 0)
      return <EmptyState icon={FileCheck} title={t('noChanges')} detail={t('noChangesDetail')} />;
    return (
      <DiffLines
        key={revisionKey(revision)}
        seen={seen}
        files={diff?.files ?? firstFiles ?? NO_FILES}
        arriving={!diff}
        onRefresh={onRefresh}
        onOpenInBrowser={openInBrowser}
        onReview={onReview}
      />
    );
  }

  return (
    <>
      {moved && diff && (
        <Bar>
          <MovedNotice revision={revision} onShow={showNewest} />
        </Bar>
      )}
      {body()}
    </>
  );
}

const styles = StyleSheet.create({ bar: { padding: space.gutter } });
