import { type Client, eventually } from './client';

/** The titles of a user's unread threads on the forge, in alphabetical order. */
export async function unreadTitles(user: Client): Promise<string[]> {
  const threads = await user.get('/notifications?status-types=unread&limit=50');
  return threads.map(({ subject }) => subject.title).sort();
}

/** Gitea fills the inbox a moment after the event. */
export const untilUnread = (user: Client, count: number) =>
  eventually(async () => (await user.get('/notifications/new')).new === count);

export async function threadTitled(user: Client, title: string) {
  for (let page = 1; ; page++) {
    const threads = await user.get(`/notifications?all=true&limit=50&page=${page}`);
    if (threads.length === 0) throw new Error(`No thread is titled "${title}"`);
    const found = threads.find(({ subject }) => subject.title === title);
    if (found) return found;
  }
}

/** Does something to a thread in a later second than its last change, and waits until the inbox has it. */
export async function bumpThread(user: Client, title: string, act: () => Promise<unknown>) {
  const before = (await threadTitled(user, title)).updated_at;
  await eventually(async () => Date.now() >= Date.parse(before) + 1000);
  await act();
  await eventually(async () => (await threadTitled(user, title)).updated_at !== before);
}
