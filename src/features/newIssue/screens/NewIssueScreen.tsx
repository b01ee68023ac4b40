import { useQuery } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import {
  ask,
  Button,
  FailureNotice,
  FormBody,
  MarkdownField,
  Notice,
  Picker,
  RowGroup,
  Screen,
  TextField,
} from '@/components';
import { RepositorySheet } from '@/components/item';
import { NEW_ISSUE_KEY, type IssueDraft } from '@/domain/issueDraft';
import { mayTriage } from '@/domain/itemRights';
import type { Repository } from '@/domain/repository';
import { failureText } from '@/locales/failures';
import { rightsText } from '@/locales/rights';
import { titleTooLong } from '@/locales/titleLimit';
import { repositoryQuery } from '@/queries/repository';
import { useWriteBlock } from '@/queries/useAccount';
import { useWasAttempted } from '@/queries/useDraft';
import { clearDraft } from '@/stores/drafts';

import { PeopleAndLabels } from '../components/PeopleAndLabels';
import { useCreateIssue } from '../hooks/useCreateIssue';
import { useIssueDraft } from '../hooks/useIssueDraft';
import { useTemplates } from '../hooks/useTemplates';
import { t } from '../strings';

function whyNoIssues(repository: Repository | undefined): string | undefined {
  if (repository?.archived) return rightsText('archived');
  return repository && (!repository.hasIssues || repository.externalTrackerUrl) ? t('issuesOff') : undefined;
}

function titleError(title: string, wasSubmitted: boolean): string | undefined {
  return wasSubmitted && title.trim() === '' ? t('needsTitle') : titleTooLong(title);
}

async function discard(): Promise<void> {
  const choices = [{ value: 'discard', label: t('confirmDiscard'), kind: 'destructive' } as const];
  if (await ask({ title: t('discardQuestion'), message: t('discardDetail'), choices }))
    clearDraft(NEW_ISSUE_KEY);
}

export function NewIssueScreen({ repo: askedRepo }: { repo?: string }) {
  const { draft: whole, isBlank, startedFor, change, chooseRepo } = useIssueDraft(askedRepo);
  const { repo } = whole;
  const repository = useQuery({ ...repositoryQuery(repo), enabled: repo !== '' }).data;
  const { templates, withTemplate } = useTemplates(repo);
  const { create, busy, error } = useCreateIssue();
  const writeBlock = useWriteBlock('issue');
  const wasAttempted = useWasAttempted(NEW_ISSUE_KEY);
  const [picking, setPicking] = useState<'repository' | 'template' | null>(null);
  const [wasSubmitted, setSubmitted] = useState(false);
  const titleInput = useRef<TextInput>(null);

  const hasRight = !repository || mayTriage(repository, 'issue');
  const draft = hasRight ? whole : { ...whole, assignees: [], labels: [] };
  const set = (fields: Partial<IssueDraft>) => change((current) => ({ ...current, ...fields }));
  const stopPicking = () => setPicking(null);

  function submit() {
    setSubmitted(true);
    if (titleError(draft.title, true)) titleInput.current?.focus();
    else if (repo === '') setPicking('repository');
    else {
      // The draft must name the repository that a later "Send again" looks in.
      set({});
      setSubmitted(false);
      create(draft);
    }
  }

  return (
    <Screen
      title={t('heading')}
      actions={isBlank ? [] : [{ icon: Trash, label: t('discard'), disabled: busy, onPress: discard }]}
    >
      <FormBody>
        <RowGroup
          rows={[
            {
              kind: 'link',
              label: t('repository'),
              value: repo || t('choose'),
              disabled: busy,
              onPress: () => setPicking('repository'),
            },
            templates.length > 0 && {
              kind: 'link',
              label: t('template'),
              value: t('choose'),
              disabled: busy,
              onPress: () => setPicking('template'),
            },
          ]}
        />
        {startedFor && (
          <Notice
            title={t('carriedOver', { repo: startedFor })}
            action={{ label: t('carryBack'), onPress: () => chooseRepo(startedFor) }}
          />
        )}
        <TextField
          ref={titleInput}
          label={t('title')}
          value={draft.title}
          error={titleError(draft.title, wasSubmitted)}
          editable={!busy}
          onChangeText={(title) => set({ title })}
        />
        <MarkdownField
          label={t('body')}
          context={{ mode: 'comment', repo }}
          value={draft.body}
          readOnly={busy}
          onChangeText={(body) => set({ body })}
        />
        <PeopleAndLabels
          draft={draft}
          blockedBy={repo === '' ? t('needsRepository') : hasRight ? undefined : t('needsPush')}
          onChange={set}
        />
        {error && <FailureNotice error={error} />}
        <Button
          label={wasAttempted && !busy ? failureText('sendAgain') : t('create')}
          busy={busy}
          blockedBy={writeBlock ?? whyNoIssues(repository)}
          onPress={submit}
        />
      </FormBody>
      {picking === 'repository' && (
        <RepositorySheet
          chosen={repo || undefined}
          blockedBy={whyNoIssues}
          onPick={(chosen) => chosen && chooseRepo(chosen)}
          onClose={stopPicking}
        />
      )}
      <Picker
        open={picking === 'template'}
        title={t('template')}
        options={templates.map(({ file, name, about }) => ({ value: file, label: name, detail: about }))}
        onPick={(file) => {
          const template = templates.find((one) => one.file === file);
          if (template) change((current) => withTemplate(current, template));
        }}
        onClose={stopPicking}
      />
    </Screen>
  );
}
