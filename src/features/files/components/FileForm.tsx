import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  ask,
  BranchPicker,
  Button,
  FormBody,
  LongTextField,
  Notice,
  RowGroup,
  SubmitButton,
  TextField,
} from '@/components';
import { isFailure } from '@/domain/failure';
import type { FilePlace } from '@/domain/file';
import type { Repository } from '@/domain/repository';
import { branchQuery } from '@/queries/files';
import { useForgeQuery } from '@/queries/useForgeQuery';
import { usePushBlock } from '@/queries/usePushBlock';
import type { FileDraftState } from '../hooks/useFileDraft';
import { useFileSave } from '../hooks/useFileSave';
import { t } from '../strings';
import { SetAsideText } from './SetAsideText';

interface Props {
  place: FilePlace;
  isNew: boolean;
  repository: Repository;
  editor: FileDraftState;
}

/** The share of the window that the text gets: all of it still shows above a keyboard. */
const TEXT_HEIGHT = 0.4;

const confirmDiscard = () =>
  ask({
    title: t('discardTitle'),
    message: t('discardMessage'),
    choices: [{ value: 'discard', label: t('confirmDiscard'), kind: 'destructive' }],
  });

export function FileForm({ place, isNew, repository, editor }: Props) {
  const { draft, change } = editor;
  const { defaultBranch } = repository;
  const branch = draft.branch ?? place.ref ?? defaultBranch;
  const [picking, setPicking] = useState(false);
  const { height } = useWindowDimensions();
  const blockedBy = usePushBlock(repository);
  const chosen = useForgeQuery(branchQuery(place.repo, branch)).data;
  const { save, problems, busy, failure, forget } = useFileSave({
    place,
    isNew,
    editor,
    branch,
    defaultBranch,
  });
  // Protection can spare some files, or cover only some, so the forge has the last word.
  const isProtected = chosen?.protected && (!chosen.canPush || isFailure(failure, 'forbidden'));

  return (
    <FormBody>
      {draft.recreates && (
        <Notice tone="warning" title={t('recreates', { branch })} detail={t('recreatesDetail')} />
      )}
      {draft.setAside?.map((text, index) => (
        <SetAsideText key={index} text={text} onRestore={() => editor.restore(text)} />
      ))}
      {isNew && (
        <TextField
          verbatim
          label={t('name')}
          hint={t('nameHint')}
          error={problems.name}
          readOnly={busy}
          value={draft.name ?? ''}
          onChangeText={(name) => {
            forget('name');
            change({ name: name || undefined });
          }}
        />
      )}
      <LongTextField
        code
        label={t('content')}
        error={problems.text}
        style={{ height: height * TEXT_HEIGHT }}
        readOnly={busy}
        value={editor.text ?? ''}
        onChangeText={(text) => {
          forget('text');
          editor.type(text);
        }}
      />
      <TextField
        label={t('message')}
        error={problems.message}
        readOnly={busy}
        value={draft.message ?? ''}
        onChangeText={(message) => {
          forget('message');
          change({ message: message || undefined });
        }}
      />
      <RowGroup
        rows={[
          {
            kind: 'link',
            label: t('branch'),
            value: branch,
            disabled: busy || repository.empty,
            onPress: () => setPicking(true),
          },
        ]}
      />
      {isProtected && (
        <Notice tone="warning" title={t('protectedTitle', { branch })} detail={t('protectedDetail')} />
      )}
      <SubmitButton
        label={t('save')}
        draftKey={editor.key}
        busy={busy}
        failure={failure}
        blockedBy={blockedBy}
        onPress={save}
      />
      {Object.values(draft).some((value) => value !== undefined) && (
        <Button
          kind="plain"
          label={t('discard')}
          disabled={busy}
          onPress={async () => (await confirmDiscard()) && editor.discard()}
        />
      )}
      <BranchPicker
        repo={place.repo}
        open={picking}
        chosen={branch}
        onPick={(picked) => {
          forget('name');
          change({ branch: picked, recreates: undefined });
        }}
        onClose={() => setPicking(false)}
      />
    </FormBody>
  );
}
