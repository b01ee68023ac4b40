import type { FailureKind } from '@/domain/failure';
import type { InboxItem } from '@/domain/inbox';

import { createSavedStore } from './savedStore';

/** A thread as it was when last dealt with. */
export type Sighting = Pick<InboxItem, 'updatedAt' | 'commentId'>;

export interface InboxCursor {
  /** Everything before this second of the server's clock has been dealt with. */
  since: number;
  /** By thread id, what has been dealt with from that second on. */
  seen: Record<number, Sighting>;
}

/** A thread that this app marked unread. Its new time is null until the forge has been asked for it. */
export interface OwnMark extends Pick<InboxItem, 'commentId' | 'status'> {
  updatedAt: number | null;
}

export interface FeedCursor {
  since: number;
  /** The highest activity id dealt with. */
  lastId: number;
  /** The feed's first row and length, which show cheaply that nothing was added. */
  head: string;
}

export interface PollState {
  /** Both cursors are null until the baseline has been taken. */
  inbox: InboxCursor | null;
  feed: FeedCursor | null;
  ownMarks: Record<number, OwnMark>;
  /** By the phone's clock, and only for showing. */
  lastCheckedAt: number | null;
  failure: { at: number; kind: FailureKind | null; detail: string } | null;
  toldOfRejectedToken: boolean;
  permissionPrompt: 'due' | 'dismissed' | 'answered';
}

export const pollStore = createSavedStore<PollState>({
  name: 'poll',
  version: 1,
  initial: {
    inbox: null,
    feed: null,
    ownMarks: {},
    lastCheckedAt: null,
    failure: null,
    toldOfRejectedToken: false,
    permissionPrompt: 'due',
  },
});
