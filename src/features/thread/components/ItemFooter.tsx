import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { StripAction } from '@/components';
import { editDraftKey } from '@/domain/comment';
import { useHasDraft } from '@/queries/useDraft';
import type { TrailStop } from '@/stores/trail';
import { SHORT_WINDOW } from '../hooks/useFolding';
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

export function ItemFooter({ thread, typing, showsComposer, extraActions, onStep }: Props) {
  const Composer = useHasDraft(editDraftKey(thread.item)) ? EditedComment : NewComment;
  const isShort = useWindowDimensions().height < SHORT_WINDOW;
  // These controls cost as much to draw as the rest of the screen, so a saved thread's text goes first.
  if (thread.isOpening && thread.detail) return <View style={styles.reserved} />;
  return (
    <View style={isShort && styles.sideBySide}>
      {!typing && (
        <View style={styles.strip}>
          <ItemActions thread={thread} extra={extraActions} onStep={onStep} />
        </View>
      )}
      {showsComposer && (
        <View style={[isShort && styles.beside, (typing || isShort) && styles.topmost]}>
          <Composer key={thread.item.id} thread={thread} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The strip and an empty composer.
  reserved: { height: 134 },
  sideBySide: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
  strip: { maxWidth: '100%' },
  beside: { flexGrow: 1, flexBasis: 180 },
  topmost: { paddingTop: 6 },
});
