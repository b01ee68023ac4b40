import type { Query } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { fetchInbox, type InboxFilter } from '@/api/inbox';
import { oldestOf, subjectKey, type InboxItem } from '@/domain/inbox';
import { KEPT_PAGES, type Listing } from '@/domain/paging';
import { onAccountEnd } from '@/stores/accountEnd';

import { queryClient, savedQueries } from './client';
import { unreadCountQuery } from './counts';
import { afterInboxWrites } from './inboxWrites';
import type { ListSpec } from './usePagedQuery';

export const INBOX_LISTS = ['inbox', 'list'];

const inboxList = (name: string, statuses: InboxFilter['statuses']): ListSpec<InboxItem> => ({
  queryKey: [...INBOX_LISTS, name],
  fetchPage: (page, options) => afterInboxWrites(() => fetchInbox({ statuses }, page, options)),
  keyOf: (row) => row.id,
});

/** A row that is marked read stays in this list, as read, until the next refresh. */
export const unreadList = inboxList('unread', ['unread', 'pinned']);
export const fullList = inboxList('all', ['unread', 'pinned', 'read']);

export const listingOf = ({ queryKey }: ListSpec<InboxItem>) =>
  savedQueries.read<Listing<InboxItem>>(queryKey);

function unreadOf(listing?: Listing<InboxItem>) {
  const canGrow = listing && !listing.done && listing.pages < KEPT_PAGES;
  return {
    keys: new Set(listing?.rows.filter((row) => row.unread).map(subjectKey)),
    /** Threads up to this time may be on a page that is still worth reading. */
    unknownUntil: canGrow ? oldestOf(listing.rows) : 0,
  };
}

export const unreadStore = createStore(() => unreadOf(listingOf(unreadList)));
onAccountEnd(() => unreadStore.setState(unreadOf()));

function noteUnread(listing: Listing<InboxItem>): void {
  const next = unreadOf(listing);
  // Saved data is restored while a screen draws, when no other may be told to draw.
  const { keys, unknownUntil } = unreadStore.getState();
  if (unknownUntil !== next.unknownUntil || !shallow(keys, next.keys)) unreadStore.setState(next);
}

const refreshLists = () => queryClient.invalidateQueries({ queryKey: INBOX_LISTS }, { cancelRefetch: false });
const refreshCount = () => queryClient.invalidateQueries(unreadCountQuery, { cancelRefetch: false });

export const refreshInbox = () => Promise.all([refreshLists(), refreshCount()]);

function countsAgree(): boolean {
  const listing = listingOf(unreadList);
  if (!listing) return true;
  const notUnread = listing.rows.filter((row) => !row.unread).length;
  return (listing.total ?? listing.rows.length) - notUnread === savedQueries.read(unreadCountQuery.queryKey);
}

let lastCount: unknown;

// The count and the list are separate calls, so whichever brings news sends for the other.
queryClient.getQueryCache().subscribe((event) => {
  if (event.type !== 'updated' || event.action.type !== 'success') return;
  const { queryKey, state } = event.query as Query;
  const fetched = !event.action.manual;

  if (queryKey.join() === unreadCountQuery.queryKey.join()) {
    if (fetched && state.data !== lastCount && !countsAgree()) void refreshLists();
    lastCount = state.data;
  } else if (queryKey.join() === unreadList.queryKey.join()) {
    noteUnread(state.data as Listing<InboxItem>);
    if (fetched && !countsAgree()) void refreshCount();
  } else if (fetched && queryKey.join() === fullList.queryKey.join()) void refreshCount();
});
