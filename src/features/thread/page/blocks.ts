import type { FrameBlock } from '@/components/frame';
import { versionOf } from '@/components/frame/version';
import type { Attachment } from '@/domain/comment';
import { itemKey, type Item, type ItemRef } from '@/domain/item';
import type { Person } from '@/domain/person';
import {
  foldEvents,
  type CommentEntry,
  type ItemDetail,
  type ReviewEntry,
  type TimelineEntry,
} from '@/domain/timeline';
import { html } from '@/markup/html';
import type { ItemExtras } from '../extras';
import { t } from '../strings';
import { commentHtml } from './comments';
import { eventHtml, runHtml } from './events';

/** Stands for the description wherever an entry's id is expected. */
export const DESCRIPTION_ID = 0;

const EVENT_HEIGHT = 36;
const BYLINE_HEIGHT = 62;
const LINE_HEIGHT = 24;
/** Characters on a tablet's line, since too low an estimate is the safer one. */
const LINE_LENGTH = 80;

/** Keys name their item, so that a frame that is reused for the next one starts afresh. */
export const blockKey = ({ id }: Pick<Item, 'id'>, name: string | number) => `${id}:${name}`;

/** The entry that a block of this item shows. */
export function entryIdOf({ id }: Pick<Item, 'id'>, key: string): number | undefined {
  const [owner, name] = key.split(':').map(Number);
  return owner === id && Number.isInteger(name) ? name : undefined;
}

const heightOf = (body: string) => BYLINE_HEIGHT + Math.ceil(body.length / LINE_LENGTH) * LINE_HEIGHT;

// The cache keeps an unchanged entry's identity, so a long thread is hashed once.
const versions = new WeakMap<object, string>();
function textVersion(entry: CommentEntry | ReviewEntry): string {
  const version = versions.get(entry) ?? versionOf(entry.body, entry.updatedAt);
  versions.set(entry, version);
  return version;
}

export function descriptionBlock({ item, body, attachments }: ItemDetail): FrameBlock {
  const { author, createdAt, repo } = item;
  return {
    key: blockKey(item, DESCRIPTION_ID),
    version: versionOf(body, repo, ...attachments.map(({ uuid }) => uuid)),
    estimatedHeight: heightOf(body),
    html() {
      const options = { label: t('descriptionOptions'), entryId: DESCRIPTION_ID };
      const whenEmpty = t('noDescription');
      return commentHtml({ author, createdAt, body, files: attachments, options, whenEmpty }, repo);
    },
  };
}

interface TimelineView extends Pick<ItemExtras, 'renderReview'> {
  item: Pick<Item, 'id' | 'repo'>;
  files?: Record<number, Attachment[]>;
  unseenId?: number;
}

function commentBlock(entry: CommentEntry | ReviewEntry, view: TimelineView): Omit<FrameBlock, 'key'> {
  const files = view.files?.[entry.id];
  const isUnseen = entry.id === view.unseenId;
  return {
    version: `${textVersion(entry)}.${files?.map(({ uuid }) => uuid).join() ?? ''}.${isUnseen}`,
    estimatedHeight: heightOf(entry.body),
    html: () =>
      commentHtml(
        {
          ...entry,
          files,
          deed: entry.type === 'review' ? t(entry.dismissal ? 'dismissedReview' : 'reviewed') : undefined,
          edited: entry.type === 'comment' && entry.updatedAt !== entry.createdAt,
          tag: isUnseen ? t('unseen') : undefined,
          options: { label: t('commentOptions', { login: entry.author.login }), entryId: entry.id },
        },
        view.item.repo,
      ),
  };
}

/** Cheap for any length: no Markdown is rendered until the frame asks for a block. */
export function timelineBlocks(entries: readonly TimelineEntry[], view: TimelineView): FrameBlock[] {
  const { item, renderReview } = view;
  return foldEvents(entries).flatMap((row): FrameBlock | [] => {
    const key = blockKey(item, row.id);
    if (row.type === 'event') {
      const version = `${row.label?.name}.${row.label?.color}.${row.subject}`;
      return { key, version, estimatedHeight: EVENT_HEIGHT, html: () => eventHtml(row, item.repo) };
    }
    if (row.type === 'run') {
      const version = `run.${row.events.length}`;
      return { key, version, estimatedHeight: EVENT_HEIGHT, html: () => runHtml(row, item.repo) };
    }
    const review = row.type === 'review' ? renderReview?.(row) : undefined;
    return review === null ? [] : { ...(review ?? commentBlock(row, view)), key };
  });
}

export const loadingBlock = (ref: ItemRef): FrameBlock => ({
  key: `${itemKey(ref)}:loading`,
  version: 0,
  html: () => html`<p class="notice">${t('loadingThread')}</p>`,
});

/** The reader's own words before the forge has them. */
export function unsentBlock(
  item: Item,
  state: 'sending' | 'notSentYet',
  author: Person,
  body: string,
): FrameBlock {
  return {
    key: blockKey(item, state),
    version: versionOf(body),
    estimatedHeight: heightOf(body),
    html: () => commentHtml({ author, body, tag: t(state) }, item.repo),
  };
}
