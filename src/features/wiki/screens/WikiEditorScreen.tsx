import { useMutation } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import { useState } from 'react';
import { FormBody, MarkdownField, Screen, SubmitButton, TextField, useLeaveModalFor } from '@/components';
import { isFailure } from '@/domain/failure';
import { routeTo, withQuery } from '@/domain/target';
import { wikiDraftKey, wikiTitleProblem } from '@/domain/wiki';
import { useRepository } from '@/queries/repository';
import { useDraft } from '@/queries/useDraft';
import { usePushBlock } from '@/queries/usePushBlock';
import { storeWikiPage } from '@/queries/wiki';
import { t } from '../strings';

const blank = { title: '', text: '' };

export const newWikiPageAction = (repo: string) => ({
  label: t('newPage'),
  onPress: () => router.push(withQuery('/new-wiki-page', { repo }) as Href),
});

function refusalOfTitle(error: unknown) {
  if (!isFailure(error, 'refused', 'conflict')) return undefined;
  if (error.detail.includes('already exists')) return 'titleTaken';
  return error.detail.includes('reserved') ? 'titleReserved' : undefined;
}

export function WikiEditorScreen({ repo }: { repo: string }) {
  const draftKey = wikiDraftKey(repo);
  const [draft, setDraft] = useDraft(draftKey, blank);
  const [checked, setChecked] = useState(false);
  const leaveFor = useLeaveModalFor();
  const blockedBy = usePushBlock(useRepository(repo).data);
  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: ({ title, text }: typeof blank) => storeWikiPage(repo, title, text),
  });

  const refusal = refusalOfTitle(error);
  const problem = wikiTitleProblem(draft.title);
  const shownProblem = refusal ?? (checked ? problem : undefined);

  function change(fields: Partial<typeof blank>) {
    if (error) reset();
    setDraft((current) => ({ ...current, ...fields }));
  }

  function save() {
    setChecked(Boolean(problem));
    if (!problem)
      mutate(draft, { onSuccess: ({ id }) => leaveFor(routeTo({ type: 'wiki', repo, page: id })) });
  }

  return (
    <Screen title={t('newPage')} subtitle={repo}>
      <FormBody>
        <TextField
          label={t('title')}
          error={shownProblem && t(shownProblem)}
          readOnly={isPending}
          value={draft.title}
          onChangeText={(title) => change({ title })}
        />
        <MarkdownField
          label={t('content')}
          context={{ mode: 'wiki', repo }}
          minHeight={280}
          readOnly={isPending}
          value={draft.text}
          onChangeText={(text) => change({ text })}
        />
        <SubmitButton
          label={t('save')}
          draftKey={draftKey}
          busy={isPending}
          failure={!refusal && error}
          blockedBy={blockedBy}
          onPress={save}
        />
      </FormBody>
    </Screen>
  );
}
