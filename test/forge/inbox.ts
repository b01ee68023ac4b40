import { type Client, eventually } from './client';

/** The titles of a user's unread threads on the forge, in alphabetical order. */
export async function unreadTitles(user: Client): Promise<string[]> {
  const threads = await user.get('/notifications?status-types=unread&limit=50');
  return threads.map(({ subject }) => subject.title).sort();
}

/** Gitea fills the inbox a moment after the event. */
export const untilUnread = (user: Client, count: number) =>
  eventually(async () => (await user.get('/notifications/new')).new === count);

/** A thread that moves to the top between two pages is missed, hence the retry. */
export const threadTitled = (user: Client, title: string) =>
  eventually(async () => {
    for (let page = 1; ; page++) {
      const threads = await user.get(`/notifications?all=true&limit=50&page=${page}`);
      const found = threads.find(({ subject }) => subject.title === title);
      if (found || threads.length === 0) return found;
    }
  });

/** Does something to a thread in a later second than its last change, and waits until the inbox has it. */
export async function bumpThread(user: Client, title: string, act: () => Promise<unknown>) {
  const before = (await threadTitled(user, title)).updated_at;
  await eventually(async () => Date.now() >= Date.parse(before) + 1000);
  await act();
  await eventually(async () => (await threadTitled(user, title)).updated_at !== before);
}
