import { useQuery } from '@tanstack/react-query';
import WrapText from 'lucide-react-native/icons/text-wrap';
import { useMemo, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { Chip, ChipStrip, Picker, showNote } from '@/components';
import { HtmlFrame, type FrameHandle } from '@/components/frame';
import type { DiffFile } from '@/domain/diff';
import { anchorAt, rowIndexOf, type LineAnchor } from '@/domain/lineAnchor';
import { startTyping } from '@/domain/reviewDraft';
import { diffCss } from '@/markup/diff/css';
import { ALL_FILES_ACTION, BROWSER_ACTION, FOLD_ACTION, GO_TO_FILE_ACTION } from '@/markup/diff/files';
import { LINE_ACTION, WHOLE_LINE_ACTION } from '@/markup/diff/lines';
import { EDIT_DRAFT_ACTION } from '@/markup/diff/remarks';
import { reveal } from '@/markup/diff/words';
import { lineCommentsQuery } from '@/queries/pull';
import { diffViewStore } from '@/stores/diffView';
import { useReviewBlock } from '../hooks/useReviewBlock';
import { useReviewDraft } from '../hooks/useReviewDraft';
import type { SeenPull } from '../hooks/useSeenPull';
import { diffBlocks, fileBlockKey, isFolded, type Unfolding } from '../page/diffBlocks';
import { t } from '../strings';
import { LineComposer } from './LineComposer';

interface Props {
  seen: SeenPull;
  files: readonly DiffFile[];
  /** More files are on their way. */
  arriving: boolean;
  onRefresh: () => unknown;
  onOpenInBrowser: () => void;
  onReview: () => void;
}

const NONE: never[] = [];
const asItStarts: Unfolding = { allFiles: false, folded: {}, whole: {} };

/** The diff in its frame, with the controls above it and the composer below. */
export function DiffLines({ seen, files, arriving, onRefresh, onOpenInBrowser, onReview }: Props) {
  const { item, pull, revision } = seen;
  const { repo } = item;
  const frame = useRef<FrameHandle>(null);
  const wrap = useStore(diffViewStore, (view) => view.wrap);
  const comments = useQuery({ ...lineCommentsQuery(item), enabled: false }).data ?? NONE;
  const [{ comments: drafts, typing }, change] = useReviewDraft(item, revision);
  const blockedBy = useReviewBlock(repo, 'draft');
  const [unfolding, setUnfolding] = useState(asItStarts);
  const [choosingFile, setChoosingFile] = useState(false);

  // The line alone, so that typing does not lay the diff out again.
  const { path, side, line, code, commit } = typing ?? {};
  const selected = useMemo(
    (): LineAnchor | null =>
      path && side && line && code && commit ? { path, side, line, code, commit } : null,
    [path, side, line, code, commit],
  );
  const expected = arriving ? pull : undefined;
  const blocks = useMemo(
    () => diffBlocks({ repo, revision, files, expected, comments, drafts, selected, ...unfolding }),
    [repo, revision, files, expected, comments, drafts, selected, unfolding],
  );

  function commentOn(file: DiffFile, row: number): void {
    const written = drafts.find((draft) => rowIndexOf(draft, file, revision.head) === row);
    const anchor = written ?? anchorAt(file, row, revision.head);
    if (blockedBy) showNote(blockedBy);
    else if (anchor) change((draft) => startTyping(draft, anchor));
  }

  function onAction(action: string, value: string): void {
    const [position = -1, row = -1] = value.split(':').map(Number);
    const file = files[position];
    const written = drafts[position];
    if (action === ALL_FILES_ACTION) setUnfolding({ ...unfolding, allFiles: true });
    if (action === BROWSER_ACTION) onOpenInBrowser();
    if (action === EDIT_DRAFT_ACTION && written) change((draft) => startTyping(draft, written));
    if (!file) return;
    if (action === LINE_ACTION) commentOn(file, row);
    if (action === GO_TO_FILE_ACTION) frame.current?.scrollTo(fileBlockKey(position));
    if (action === FOLD_ACTION)
      setUnfolding({
        ...unfolding,
        folded: { ...unfolding.folded, [position]: !isFolded(file, position, unfolding) },
      });
    if (action === WHOLE_LINE_ACTION)
      setUnfolding({
        ...unfolding,
        whole: { ...unfolding.whole, [position]: [...(unfolding.whole[position] ?? []), row] },
      });
  }

  return (
    <>
      <ChipStrip>
        <Chip
          label={t('wrap')}
          icon={WrapText}
          active={wrap}
          onPress={() => diffViewStore.setState({ wrap: !wrap })}
        />
        <Chip picker label={t('goToFile')} onPress={() => setChoosingFile(true)} />
        {drafts.length > 0 && <Chip label={t('drafted', { count: drafts.length })} onPress={onReview} />}
      </ChipStrip>
      <HtmlFrame
        ref={frame}
        title={t('filesChanged')}
        blocks={blocks}
        css={diffCss(wrap)}
        onAction={onAction}
        onRefresh={onRefresh}
      />
      {typing && <LineComposer typing={typing} comments={drafts} change={change} />}
      {choosingFile && (
        <Picker
          open
          title={t('goToFile')}
          options={files.map((file, value) => ({
            value,
            label: reveal(file.path),
            detail: `+${file.additions} −${file.deletions}`,
          }))}
          chosen={NONE}
          onPick={(position) => frame.current?.scrollTo(fileBlockKey(position))}
          onClose={() => setChoosingFile(false)}
        />
      )}
    </>
  );
}
