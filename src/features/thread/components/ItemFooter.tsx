import { View } from 'react-native';
import type { StripAction } from '@/components';
import { editDraftKey } from '@/domain/comment';
import { useHasDraft } from '@/queries/useDraft';
import type { TrailStop } from '@/stores/trail';
import type { LoadedThread } from '../hooks/useThread';
import { EditedComment } from './EditedComment';
import { ItemActions } from './ItemActions';
import { NewComment } from './NewComment';

interface Props {
  thread: LoadedThread;
  typing: boolean;
  showsComposer: boolean;
  extraActions?: StripAction[];
  onStep?: (stop: TrailStop) => void;
}

const aboveKeyboard = { height: 6 };

export function ItemFooter({ thread, typing, showsComposer, extraActions, onStep }: Props) {
  const Composer = useHasDraft(editDraftKey(thread.item)) ? EditedComment : NewComment;
  return (
    <>
      {typing ? (
        <View style={aboveKeyboard} />
      ) : (
        <ItemActions thread={thread} extra={extraActions} onStep={onStep} />
      )}
      {showsComposer && <Composer key={thread.item.id} thread={thread} />}
    </>
  );
}
