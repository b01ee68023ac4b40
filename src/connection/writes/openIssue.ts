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
  return sendOnce({
    key: NEW_ISSUE_KEY,
    // Other labels or assignees do not make it another issue.
    payload: { repo, title, body: body.trim() },
    send: () => createIssue(repo, { title, body, assignees, labels }),
    async lookalikes(sent) {
      const mine = await fetchIssuesBy(sent.repo, currentServer().user.login);
      return mine
        .filter((issue) => isSameText(issue.item.title, sent.title) && isSameText(issue.body, sent.body))
        .map(({ item }) => item)
        .sort((one, other) => one.number - other.number);
    },
    async withdraw(copy) {
      // Someone's answer would go with it.
      if (copy.commentsCount > 0) return false;
      await withdrawIssue(copy);
      return true;
    },
  });
}
