import { notifyManager } from '@tanstack/react-query';
import { create } from 'zustand';

import { deleteComment } from '@/api/comments';
import { fetchTimeline } from '@/api/timeline';
import { editComment } from '@/connection/writes/editComment';
import { postComment } from '@/connection/writes/postComment';
import type { Comment, CommentEdit } from '@/domain/comment';
import type { Item, ItemRef } from '@/domain/item';
import { mergeEntries, type TimelineEntry } from '@/domain/timeline';
import { onAccountEnd } from '@/stores/accountEnd';

import { queryClient } from './client';
import { repositoryQuery } from './repository';
import { commentFilesQuery, itemDetailQuery, timelineQuery } from './thread';

/** A comment on its way. */
export interface Outgoing {
  text: string;
  /** The newest entry when it left. A later one with the same words is this comment. */
  afterId: number;
}

const useOutbox = create<Record<number, Outgoing | undefined>>(() => ({}));
onAccountEnd(() => useOutbox.setState({}, true));

export const useOutgoing = (itemId: number) => useOutbox((outbox) => outbox[itemId]);

const heldEntries = (ref: ItemRef) => queryClient.getQueryData(timelineQuery(ref).queryKey);

const refetchDetail = (ref: ItemRef) =>
  queryClient.invalidateQueries({ queryKey: itemDetailQuery(ref).queryKey });

function changeTimeline(ref: ItemRef, change: (entries: TimelineEntry[]) => TimelineEntry[]): void {
  const { queryKey } = timelineQuery(ref);
  const state = queryClient.getQueryState(queryKey);
  // A read that began earlier would bring the old timeline back, so it starts over.
  const isReading = state?.fetchStatus === 'fetching';
  if (isReading) void queryClient.cancelQueries({ queryKey });
  if (state?.data) queryClient.setQueryData(queryKey, change(state.data), { updatedAt: state.dataUpdatedAt });
  if (isReading || !state?.data) void queryClient.invalidateQueries({ queryKey });
}

const showComment = (ref: ItemRef, comment: Comment) =>
  changeTimeline(ref, (entries) => mergeEntries(entries, [{ type: 'comment', ...comment }]));

/** Reads only what happened from `since` on, so that an action does not download a long thread again. */
export async function catchUp(ref: ItemRef, since = heldEntries(ref)?.at(-1)?.createdAt): Promise<void> {
  // The change itself was made; if this read fails, the next refresh shows its row.
  const newer = await fetchTimeline(ref, since).catch(() => []);
  if (newer.length > 0) changeTimeline(ref, (entries) => mergeEntries(entries, newer));
}

/** Reads everything again, attachments and rights too. */
export function refreshThread(ref: ItemRef): Promise<unknown> {
  const files = commentFilesQuery(ref).queryKey;
  queryClient.setQueryData(files, (held) => held && { byComment: held.byComment });
  return Promise.all(
    [
      itemDetailQuery(ref).queryKey,
      timelineQuery(ref).queryKey,
      repositoryQuery(ref.repo).queryKey,
      files,
    ].map((queryKey) => queryClient.invalidateQueries({ queryKey })),
  );
}

/** Resolves to whether this call posted the comment: a second tap while it is on its way does nothing. */
export async function sendComment(ref: ItemRef, item: Item, text: string): Promise<boolean> {
  if (useOutbox.getState()[item.id]) return false;
  const last = heldEntries(ref)?.at(-1);
  useOutbox.setState({ [item.id]: { text, afterId: last?.id ?? 0 } });
  try {
    showComment(ref, await postComment(item, text));
    void refetchDetail(ref);
    void catchUp(ref, last?.createdAt ?? item.createdAt);
    // Screens hear of the new timeline a turn later. Until then the outgoing text holds its place.
    await new Promise<void>((resolve) => notifyManager.schedule(resolve));
    return true;
  } finally {
    useOutbox.setState({ [item.id]: undefined });
  }
}

export async function saveCommentEdit(ref: ItemRef, edit: CommentEdit) {
  const outcome = await editComment(ref.repo, edit);
  showComment(ref, outcome.comment);
  return outcome;
}

export async function removeComment(ref: ItemRef, id: number): Promise<void> {
  await deleteComment(ref.repo, id);
  changeTimeline(ref, (entries) => entries.filter((entry) => entry.id !== id));
  void refetchDetail(ref);
}
