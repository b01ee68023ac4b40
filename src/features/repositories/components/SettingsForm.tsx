import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import {
  ask,
  BranchPicker,
  Button,
  FailureNotice,
  FormBody,
  goBack,
  Notice,
  RowGroup,
  showNote,
  TextField,
  type RowSpec,
} from '@/components';
import {
  changedSettings,
  descriptionProblem,
  websiteFrom,
  type Repository,
  type RepositorySettings,
} from '@/domain/repository';
import { storeSettings } from '@/queries/repository';
import { useWriteBlock } from '@/queries/useAccount';
import { useDraft } from '@/queries/useDraft';
import { t } from '../strings';

type Changes = Partial<RepositorySettings>;

const blank: Changes = {};
const isNone = (changes: Changes) => Object.keys(changes).length === 0;

const confirmPublic = () =>
  ask({
    title: t('makePublicTitle'),
    message: t('makePublicMessage'),
    choices: [{ value: 'public', label: t('makePublic'), kind: 'destructive' }],
  });

export function SettingsForm({ repo, repository }: { repo: string; repository: Repository }) {
  // Only the fields that were touched, so that the others follow the server.
  const [draft, setDraft] = useDraft(`repository-settings:${repository.id}`, blank);
  const [checked, setChecked] = useState(false);
  const [picking, setPicking] = useState(false);
  const blockedBy = useWriteBlock('repository');
  const { mutate, data, error, isPending } = useMutation({
    async mutationFn(changes: Changes) {
      // The forge answers a change that it ignores, such as an unknown branch, with success.
      const ignored = changedSettings(await storeSettings(repo, changes), changes);
      setDraft(ignored);
      return ignored;
    },
  });

  const shown = { ...repository, ...draft };
  const website = draft.website === undefined ? undefined : websiteFrom(draft.website);
  const badWebsite = draft.website !== undefined && website === undefined;
  const tooLong = descriptionProblem(shown.description);

  function change(fields: Changes) {
    if (!isPending) setDraft((current) => changedSettings(repository, { ...current, ...fields }));
  }

  async function save() {
    setChecked(true);
    if (badWebsite || tooLong) return;
    const changes = changedSettings(repository, {
      ...draft,
      website,
      description: draft.description?.trim(),
    });
    if (changes.private === false && !(await confirmPublic())) return;
    mutate(changes, {
      onSuccess(ignored) {
        if (!isNone(ignored)) return;
        showNote(t('saved'));
        goBack();
      },
    });
  }

  const toggle = (label: string, name: 'private' | 'hasIssues' | 'hasWiki' | 'hasPulls'): RowSpec => ({
    kind: 'toggle',
    label,
    on: shown[name],
    onChange: (on) => change({ [name]: on }),
  });

  return (
    <FormBody>
      <TextField
        multiline
        label={t('description')}
        error={tooLong && t(tooLong)}
        value={shown.description}
        onChangeText={(description) => change({ description })}
      />
      <TextField
        verbatim
        inputMode="url"
        label={t('website')}
        error={checked && badWebsite ? t('websiteInvalid') : undefined}
        value={shown.website}
        onChangeText={(text) => change({ website: text })}
      />
      <RowGroup
        rows={[
          toggle(t('private'), 'private'),
          {
            kind: 'link',
            label: t('defaultBranch'),
            value: shown.defaultBranch,
            disabled: repository.empty,
            onPress: () => setPicking(true),
          },
        ]}
      />
      <RowGroup
        title={t('features')}
        footer={t('featuresFooter')}
        rows={[
          toggle(t('issues'), 'hasIssues'),
          toggle(t('wiki'), 'hasWiki'),
          toggle(t('pullRequests'), 'hasPulls'),
        ]}
      />
      {error && <FailureNotice error={error} />}
      {data && !isNone(data) && (
        <Notice tone="error" title={t('notApplied')} detail={t('notAppliedDetail')} />
      )}
      <Button
        label={t('save')}
        busy={isPending}
        disabled={isNone(draft)}
        blockedBy={blockedBy}
        onPress={save}
      />
      <BranchPicker
        repo={repo}
        open={picking}
        chosen={shown.defaultBranch}
        onPick={(defaultBranch) => change({ defaultBranch })}
        onClose={() => setPicking(false)}
      />
    </FormBody>
  );
}
