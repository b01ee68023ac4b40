import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';

import { showFailure, showNote, useLeaveModalFor } from '@/components';
import { openIssue } from '@/connection/writes/openIssue';
import { isFailure } from '@/domain/failure';
import type { IssueDraft } from '@/domain/issueDraft';
import type { Item } from '@/domain/item';
import { without } from '@/domain/itemChange';
import { routeTo } from '@/domain/target';
import { noteChange } from '@/queries/itemEdits';
import { setTrail } from '@/stores/trail';

import { t } from '../strings';
import { rememberRepo } from './useIssueDraft';

function announce(item: Item, draft: IssueDraft): void {
  const { number } = item;
  const dropped = [
    ...without(draft.assignees, item.assignees).map(({ login }) => login),
    ...without(draft.labels, item.labels).map(({ name }) => name),
  ];
  if (dropped.length === 0) showNote(t('created', { number }));
  else
    showNote(t('createdWithout', { number, names: dropped.join(', ') }), {
      detail: t('dropped'),
      failed: true,
    });
}

export function useCreateIssue() {
  const navigation = useNavigation();
  const leaveFor = useLeaveModalFor();
  const { mutate, isPending, error } = useMutation({
    mutationFn: openIssue,
    gcTime: 0,
    onSuccess(item, draft) {
      noteChange(null, item);
      rememberRepo(draft.repo);
      announce(item, draft);
    },
    onError(failure) {
      if (!navigation.isFocused() && !isFailure(failure, 'cancelled')) showFailure(failure);
    },
  });

  // Unlike the handlers above, this one is not called once the form has been dismissed.
  function onSuccess(item: Item) {
    setTrail([]);
    leaveFor(routeTo({ ...item, type: 'item' }));
  }

  return { create: (draft: IssueDraft) => mutate(draft, { onSuccess }), busy: isPending, error };
}
