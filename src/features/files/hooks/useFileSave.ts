import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { ask, goBack, showFailure, showNote, useLeaveModalFor } from '@/components';
import type { FileSave } from '@/connection/writes/saveFile';
import { isFailure } from '@/domain/failure';
import { commitMessageProblem, MAX_FILE_BYTES, newFilePath, type FilePlace } from '@/domain/file';
import { routeTo } from '@/domain/target';
import { storeFile } from '@/queries/files';
import { t } from '../strings';
import type { FileDraftState } from './useFileDraft';

type Problems = Partial<Record<'name' | 'text' | 'message', string>>;

interface Options {
  place: FilePlace;
  isNew: boolean;
  editor: FileDraftState;
  branch: string;
  defaultBranch: string;
}

export function useFileSave({ place, isNew, editor, branch, defaultBranch }: Options) {
  const { repo } = place;
  const { draft } = editor;
  const [problems, setProblems] = useState<Problems>({});
  const leaveFor = useLeaveModalFor();
  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: (save: FileSave) => storeFile(editor.key, save),
  });

  function showSaved(path: string) {
    const stayed = branch === (place.ref ?? defaultBranch);
    if (stayed && !isNew) goBack();
    else leaveFor(routeTo({ type: 'file', repo, path, ref: stayed ? place.ref : branch }));
  }

  async function offerReload() {
    const choices = [{ value: 'reload', label: t('reload') }];
    if (!(await ask({ title: t('conflict'), message: t('conflictMessage', { branch }), choices }))) return;
    const outcome = await editor.reload(branch).catch(showFailure);
    if (outcome === 'notEditable') showNote(t('notEditable'), { failed: true });
  }

  function textProblem(text: string) {
    if (!isNew && draft.text === undefined) return 'unchanged';
    return new TextEncoder().encode(text).length > MAX_FILE_BYTES ? 'overLimit' : undefined;
  }

  function save() {
    const { text = '', message = '' } = draft;
    const named = isNew
      ? newFilePath(place.path, draft.name ?? '')
      : { path: place.path, problem: undefined };
    const found = {
      name: named.problem,
      text: textProblem(text),
      message: commitMessageProblem(message),
    } as const;
    setProblems({
      name: found.name && t(found.name),
      text: found.text && t(found.text),
      message: found.message && t(found.message),
    });
    const { path } = named;
    if (!path || found.text || found.message) return;

    const sha = draft.recreates ? undefined : draft.sha;
    mutate(
      { repo, path, branch, sha, text, origin: editor.origin, message: message.trim() },
      {
        onSuccess: () => showSaved(path),
        onError(failure) {
          if (!isFailure(failure, 'conflict')) return;
          if (isNew) setProblems({ name: t('pathTaken') });
          else void offerReload();
        },
      },
    );
  }

  return {
    save,
    problems,
    busy: isPending,
    failure: isFailure(error, 'conflict') ? undefined : error,
    /** Forgets what the last try found, once the user has changed something. */
    forget(field?: keyof Problems) {
      if (error) reset();
      if (field && problems[field]) setProblems({ ...problems, [field]: undefined });
    },
  };
}
