import { useMutation } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { useState } from 'react';
import { EmptyState, FormBody, goBack, LoadingState, Screen, SubmitButton, TextField } from '@/components';
import { projectDraftKey, projectsWebPath, projectTitleProblem, type NewProject } from '@/domain/project';
import { withQuery } from '@/domain/target';
import { storeProject, useProjects } from '@/queries/projects';
import { useRepository } from '@/queries/repository';
import { openOnForge } from '@/queries/useAddress';
import { useDraft } from '@/queries/useDraft';
import { usePushBlock } from '@/queries/usePushBlock';
import { t } from '../strings';

const blank: NewProject = { title: '', description: '' };

export const newProjectAction = (repo: string) => ({
  label: t('newProject'),
  onPress: () => router.push(withQuery('/new-project', { repo }) as Href),
});

function ProjectForm({ repo }: { repo: string }) {
  const draftKey = projectDraftKey(repo);
  const [draft, setDraft] = useDraft(draftKey, blank);
  const [checked, setChecked] = useState(false);
  const blockedBy = usePushBlock(useRepository(repo).data, 'issue');
  const { mutate, error, isPending } = useMutation({
    mutationFn: (project: NewProject) => storeProject(repo, project),
  });
  const problem = projectTitleProblem(draft.title);

  function create() {
    setChecked(Boolean(problem));
    if (!problem) mutate(draft, { onSuccess: goBack });
  }

  return (
    <FormBody>
      <TextField
        label={t('title')}
        error={checked && problem ? t(problem) : undefined}
        readOnly={isPending}
        value={draft.title}
        onChangeText={(title) => setDraft((current) => ({ ...current, title }))}
      />
      <TextField
        multiline
        label={t('description')}
        readOnly={isPending}
        value={draft.description}
        onChangeText={(description) => setDraft((current) => ({ ...current, description }))}
      />
      <SubmitButton
        label={t('create')}
        draftKey={draftKey}
        busy={isPending}
        failure={error}
        blockedBy={blockedBy}
        onPress={create}
      />
    </FormBody>
  );
}

export function NewProjectScreen({ repo }: { repo: string }) {
  const { list, webOnly } = useProjects(repo);
  const action = { label: t('openNewProject'), onPress: () => openOnForge(projectsWebPath(repo, 'new')) };
  const body = webOnly ? (
    <EmptyState icon={SquareKanban} title={t('webOnly')} action={action} />
  ) : (
    <ProjectForm repo={repo} />
  );
  return (
    <Screen title={t('newProject')} subtitle={repo}>
      {list.loading ? <LoadingState /> : body}
    </Screen>
  );
}
