import { useState } from 'react';

import { NEW_ISSUE_KEY, type IssueDraft } from '@/domain/issueDraft';
import { isSameName } from '@/domain/itemFilter';
import { useDraft } from '@/queries/useDraft';
import { createSavedStore } from '@/stores/savedStore';

const blank: IssueDraft = { repo: '', title: '', body: '', assignees: [], labels: [] };

const lastUsed = createSavedStore({ name: 'newIssue', version: 1, initial: { repo: '' } });

export const rememberRepo = (repo: string) => lastUsed.setState({ repo });

/** The text goes along to another repository; labels and assignees belong to the one they were chosen in. */
const movedTo = (draft: IssueDraft, repo: string): IssueDraft =>
  isSameName(draft.repo, repo) ? draft : { ...draft, repo, assignees: [], labels: [] };

const isBlank = ({ title, body, assignees, labels }: IssueDraft) =>
  title + body === '' && assignees.length + labels.length === 0;

/** The one draft, aimed at the repository asked for, else its own, else the last one used. */
export function useIssueDraft(askedRepo: string | undefined) {
  const [saved, setSaved] = useDraft(NEW_ISSUE_KEY, blank);
  const [repo, setRepo] = useState(() => askedRepo || saved.repo || lastUsed.getState().repo);

  function change(next: (draft: IssueDraft) => IssueDraft, target = repo): void {
    setSaved((current) => {
      const changed = next(movedTo(current, target));
      return isBlank(changed) ? blank : changed;
    });
  }

  return {
    draft: movedTo(saved, repo),
    isBlank: isBlank(saved),
    /** The other repository that the draft was written for, until it is edited here. */
    startedFor: saved.repo && !isSameName(saved.repo, repo) ? saved.repo : undefined,
    change: (next: (draft: IssueDraft) => IssueDraft) => change(next),
    chooseRepo(chosen: string) {
      setRepo(chosen);
      rememberRepo(chosen);
      change((draft) => draft, chosen);
    },
  };
}
