import { create, useStore } from 'zustand';
import { commentDraftKey, editDraftKey, type CommentEdit } from '@/domain/comment';
import { draftsStore } from '@/stores/drafts';

/** The item whose composer is being previewed. */
export const usePreviewedId = create<number | null>(() => null);

export const showPreview = (itemId: number | null) => usePreviewedId.setState(itemId, true);

/** The composer's text while its preview is on. Otherwise typing does not reach the caller. */
export function usePreviewText(id: number | undefined): string | undefined {
  const isOn = usePreviewedId((previewed) => previewed === id);
  return useStore(draftsStore, (drafts) => {
    if (!isOn || id === undefined) return undefined;
    const edit = drafts[editDraftKey({ id })]?.value as CommentEdit | undefined;
    return edit?.text ?? (drafts[commentDraftKey({ id })]?.value as string | undefined);
  });
}
