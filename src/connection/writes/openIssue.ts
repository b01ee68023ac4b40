import { createIssue, fetchIssuesBy, withdrawIssue } from '@/api/items';
import { NEW_ISSUE_KEY, type IssueDraft } from '@/domain/issueDraft';
import type { Item } from '@/domain/item';
import { isSameText } from '@/domain/text';
import { currentServer } from '@/stores/server';

import { sendOnce } from '../sendOnce';

export function openIssue({ repo, body, ...draft }: IssueDraft): Promise<Item> {
  const title = draft.title.trim();
  const assignees = draft.assignees.map(({ login }) => login);
  const labels = draft.labels.map(({ id }) => id);
  return sendOnce<Item>({
    key: NEW_ISSUE_KEY,
    // Other labels or assignees do not make it another issue.
    payload: [repo, title, body.trim()],
    send: () => createIssue(repo, { title, body, assignees, labels }),
    async lookalikes() {
      const mine = await fetchIssuesBy(repo, currentServer().user.login);
      return mine
        .filter((issue) => isSameText(issue.item.title, title) && isSameText(issue.body, body))
        .map(({ item }) => item)
        .sort((one, other) => one.number - other.number);
    },
    withdraw: withdrawIssue,
  });
}
