import { useState } from 'react';
import { Button, Dialog, TextField } from '@/components';
import { editWithUndo } from '@/components/item';
import type { Item } from '@/domain/item';
import { titleTooLong } from '@/locales/titleLimit';
import { useDraft } from '@/queries/useDraft';
import { t } from '../strings';

interface Props {
  item: Item;
  blockedBy?: string;
  onClose: () => void;
}

/** What is typed stays until the forge has it or Cancel is pressed. */
export function TitleDialog({ item, blockedBy, onClose }: Props) {
  const [draft, setDraft] = useDraft<string | null>(`title:${item.id}`, null);
  const [error, setError] = useState<string>();
  const typed = draft ?? item.title;

  function save() {
    const title = typed.replace(/\s*[\r\n]+\s*/g, ' ').trim();
    if (blockedBy) return;
    const problem = title ? titleTooLong(title) : t('titleMissing');
    if (problem) return setError(problem);
    onClose();
    const forget = () => setDraft((current) => (current === draft ? null : current));
    if (title === item.title) forget();
    else void editWithUndo(item, { type: 'title', title }).then((landed) => landed && forget());
  }

  function cancel() {
    setDraft(null);
    onClose();
  }

  return (
    <Dialog title={t('editTitle')} onClose={onClose}>
      <TextField
        autoFocus
        label={t('title')}
        value={typed}
        error={error}
        enterKeyHint="done"
        onSubmitEditing={save}
        onChangeText={(text) => {
          setError(undefined);
          setDraft(text);
        }}
      />
      <Button label={t('save')} blockedBy={blockedBy} onPress={save} />
      <Button label={t('cancel')} kind="secondary" onPress={cancel} />
    </Dialog>
  );
}
