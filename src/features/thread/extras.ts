import type { ReactNode } from 'react';
import type { StripAction } from '@/components';
import type { FrameBlock } from '@/components/frame';
import type { ReviewEntry } from '@/domain/timeline';

export interface ItemSection {
  key: string;
  label: string;
  count?: number | null;
  /** Mounted when its tab is first opened, and kept from then on. */
  content: ReactNode;
}

/** What another feature adds to the item screen. Memoise `leadingBlocks` and `renderReview`. */
export interface ItemExtras {
  /** Tabs after Conversation. */
  sections?: ItemSection[];
  /** The open tab's key. Any other value, or none, shows the conversation. */
  section?: string;
  onSection?: (key: string) => void;
  /** Joins the action strip, after Labels. */
  actions?: StripAction[];
  /** Shown ahead of the description. */
  leadingBlocks?: readonly FrameBlock[];
  /** Draws a review's row. Null leaves the row out, and undefined shows it as a plain comment. */
  renderReview?: (entry: ReviewEntry) => Omit<FrameBlock, 'key'> | null | undefined;
  /** Styles and taps for those blocks. The classes `comment`, `byline` and `tag` are there to use. */
  css?: string;
  onAction?: (action: string, value: string) => void;
  onRefresh?: () => unknown;
}
