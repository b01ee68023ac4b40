import { useMutation } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  EmptyState,
  FormBody,
  LongTextField,
  Screen,
  Segmented,
  SubmitButton,
  TextField,
  useLeaveModalFor,
} from '@/components';
import { MarkdownView } from '@/components/frame';
import { isFailure } from '@/domain/failure';
import { routeTo, withQuery } from '@/domain/target';
import { wikiDraftKey, wikiTitleProblem } from '@/domain/wiki';
import { useRepository } from '@/queries/repository';
import { useDraft } from '@/queries/useDraft';
import { usePushBlock } from '@/queries/usePushBlock';
import { storeWikiPage } from '@/queries/wiki';
import { space } from '@/styles';
import { t } from '../strings';

const blank = { title: '', text: '' };
const TABS = ['write', 'preview'] as const;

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
  const [tab, setTab] = useState<(typeof TABS)[number]>('write');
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

  const preview = draft.text.trim() ? (
    <MarkdownView title={t('preview')} text={draft.text} context={{ mode: 'wiki', repo }} />
  ) : (
    <EmptyState icon={Eye} title={t('nothingToPreview')} />
  );

  return (
    <Screen title={t('newPage')} subtitle={repo}>
      <View style={styles.tabs}>
        <Segmented
          label={t('editorTabs')}
          options={TABS.map((value) => ({ value, label: t(value) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'preview' ? (
        preview
      ) : (
        <FormBody>
          <TextField
            label={t('title')}
            error={shownProblem && t(shownProblem)}
            readOnly={isPending}
            value={draft.title}
            onChangeText={(title) => change({ title })}
          />
          <LongTextField
            label={t('content')}
            hint={t('contentHint')}
            style={styles.content}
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
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  content: { height: 280 },
});
