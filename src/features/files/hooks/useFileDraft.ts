import { useMemo } from 'react';
import { isFailure } from '@/domain/failure';
import type { FilePlace } from '@/domain/file';
import { fileDraftKey, setTextAside, type FileDraft } from '@/domain/fileDraft';
import { toEditable } from '@/domain/fileEdit';
import { queryClient } from '@/queries/client';
import { fileQuery } from '@/queries/files';
import { useDraft } from '@/queries/useDraft';
import { useForgeQuery } from '@/queries/useForgeQuery';

const blank: FileDraft = {};

export type FileDraftState = ReturnType<typeof useFileDraft>;

/** The text in the editor. It follows the server until the first keystroke, and then holds that version. */
export function useFileDraft(place: FilePlace, isNew: boolean) {
  const key = fileDraftKey(place, isNew);
  const [draft, setDraft] = useDraft(key, blank);
  const query = useForgeQuery({
    ...fileQuery({ ...place, ref: draft.reloadedFrom ?? place.ref }),
    enabled: !isNew,
  });
  const file = isNew ? undefined : query.data;
  const exactText = file?.content.type === 'text' ? file.content.text : undefined;
  const serverText = useMemo(() => (isNew ? '' : exactText && toEditable(exactText)), [isNew, exactText]);
  const change = (fields: FileDraft) => setDraft((current) => ({ ...current, ...fields }));

  function withText(current: FileDraft, text: string): FileDraft {
    const sha = current.text === undefined ? file?.sha : current.sha;
    const isUntouched = text === serverText && sha === file?.sha && !current.recreates;
    return { ...current, ...(isUntouched ? { text: undefined, sha: undefined } : { text, sha }) };
  }

  /** Shows the branch's version. Where it has none to edit, the user's text stays in place. */
  async function reload(branch: string): Promise<'reloaded' | 'missing' | 'notEditable'> {
    try {
      const { content } = await queryClient.fetchQuery(fileQuery({ ...place, ref: branch }));
      if (content.type !== 'text') return 'notEditable';
      setDraft((current) => ({ ...setTextAside(current), reloadedFrom: branch }));
      return 'reloaded';
    } catch (error) {
      if (!isFailure(error, 'notFound')) throw error;
      change({ recreates: true });
      return 'missing';
    }
  }

  return {
    key,
    draft,
    query,
    /** Undefined while there is nothing to edit. */
    text: draft.text ?? serverText,
    origin: draft.sha ? { sha: draft.sha, text: draft.sha === file?.sha ? exactText : undefined } : undefined,
    change,
    reload,
    type: (text: string) => setDraft((current) => withText(current, text)),
    restore: (text: string) =>
      setDraft((current) => {
        const { setAside, ...rest } = setTextAside(current);
        return withText({ ...rest, setAside: setAside?.filter((other) => other !== text) }, text);
      }),
    discard: () => setDraft(blank),
  };
}
