import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { ask, IconButton, Input } from '@/components';
import { readingColumn } from '@/components/placement';
import { isSameAnchor, keepTyping, type DraftComment, type ReviewDraft } from '@/domain/reviewDraft';
import { defineStyles, radius, space } from '@/styles';
import type { ChangeDraft } from '../hooks/useReviewDraft';
import { t } from '../strings';
import { deleteWithUndo } from './deleteWithUndo';
import { LinePlace } from './LinePlace';

interface Props {
  typing: DraftComment;
  comments: ReviewDraft['comments'];
  change: ChangeDraft;
}

export function LineComposer({ typing, comments, change }: Props) {
  const styles = useStyles();
  const written = comments.find((comment) => isSameAnchor(comment, typing));
  const isEmpty = typing.body.trim() === '';

  async function cancel() {
    const choices = [{ value: 'discard', label: t('discard'), kind: 'destructive' } as const];
    const losesNothing = isEmpty || typing.body === written?.body;
    if (losesNothing || (await ask({ title: t('discardTitle'), choices, cancelLabel: t('keepWriting') })))
      change((draft) => ({ ...draft, typing: null }));
  }

  return (
    <View style={readingColumn}>
      <View style={styles.row}>
        <View style={styles.place}>
          <LinePlace anchor={typing} />
        </View>
        {written && (
          <IconButton
            icon={Trash}
            ink="closed"
            label={t('deleteComment')}
            onPress={() => deleteWithUndo(isEmpty ? written : typing, change)}
          />
        )}
        <IconButton icon={X} ink="muted" label={t('cancel')} onPress={cancel} />
      </View>
      <View style={[styles.row, styles.writing]}>
        <Input
          multiline
          autoFocus
          aria-label={t('lineComment')}
          placeholder={t('lineComment')}
          value={typing.body}
          onChangeText={(body) => change((draft) => ({ ...draft, typing: { ...typing, body } }))}
          style={styles.input}
        />
        <IconButton
          solid
          icon={Check}
          label={t(written ? 'saveComment' : 'addComment')}
          disabled={isEmpty}
          onPress={() => change(keepTyping)}
        />
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.gutter, paddingTop: space.xs },
  place: { flex: 1, paddingLeft: space.xs },
  writing: { alignItems: 'flex-end', gap: space.gutter, paddingBottom: space.gutter },
  input: { flex: 1, minHeight: 66, maxHeight: 164, borderRadius: radius.card, backgroundColor: palette.card },
}));
