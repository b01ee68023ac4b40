import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { FormBody, RowGroup, Screen, SubmitButton, TextField, useLeaveModalFor } from '@/components';
import { isFailure } from '@/domain/failure';
import {
  descriptionProblem,
  NEW_REPOSITORY_DRAFT_KEY,
  repositoryNameProblem,
  type NewRepository,
} from '@/domain/repository';
import { routeTo } from '@/domain/target';
import { storeRepository } from '@/queries/repository';
import { useWriteBlock } from '@/queries/useAccount';
import { useDraft } from '@/queries/useDraft';
import { t } from '../strings';

const blank: NewRepository = { name: '', description: '', private: true, withReadme: true };

function refusalOfName(error: unknown) {
  if (isFailure(error, 'conflict')) return 'nameTaken';
  return isFailure(error, 'refused') && /reserved|pattern/.test(error.detail) ? 'nameReserved' : undefined;
}

export function NewRepositoryScreen() {
  const [draft, setDraft] = useDraft(NEW_REPOSITORY_DRAFT_KEY, blank);
  const [checked, setChecked] = useState(false);
  const leaveFor = useLeaveModalFor();
  const blockedBy = useWriteBlock('user', 'repository');
  const { mutate, reset, error, isPending } = useMutation({ mutationFn: storeRepository });

  const refusal = refusalOfName(error);
  const nameProblem = repositoryNameProblem(draft.name);
  const tooLong = descriptionProblem(draft.description);
  const shownProblem = refusal ?? (checked ? nameProblem : undefined);

  function change(fields: Partial<NewRepository>) {
    if (isPending) return;
    if (error) reset();
    setDraft((current) => ({ ...current, ...fields }));
  }

  function create() {
    setChecked(true);
    if (nameProblem || tooLong) return;
    setChecked(false);
    mutate(draft, { onSuccess: ({ fullName }) => leaveFor(routeTo({ type: 'repository', repo: fullName })) });
  }

  return (
    <Screen title={t('newRepository')}>
      <FormBody>
        <TextField
          verbatim
          label={t('name')}
          hint={t('nameHint')}
          error={shownProblem && t(shownProblem)}
          value={draft.name}
          onChangeText={(name) => change({ name })}
        />
        <TextField
          multiline
          label={t('description')}
          error={tooLong && t(tooLong)}
          value={draft.description}
          onChangeText={(description) => change({ description })}
        />
        <RowGroup
          rows={[
            {
              kind: 'toggle',
              label: t('private'),
              on: draft.private,
              onChange: (on) => change({ private: on }),
            },
            {
              kind: 'toggle',
              label: t('withReadme'),
              on: draft.withReadme,
              onChange: (withReadme) => change({ withReadme }),
            },
          ]}
        />
        <SubmitButton
          label={t('create')}
          draftKey={NEW_REPOSITORY_DRAFT_KEY}
          busy={isPending}
          failure={!refusal && error}
          blockedBy={blockedBy}
          onPress={create}
        />
      </FormBody>
    </Screen>
  );
}
