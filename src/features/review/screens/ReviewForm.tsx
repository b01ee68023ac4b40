import { useQuery } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/circle-check';
import FileDiff from 'lucide-react-native/icons/file-diff';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  FailureNotice,
  FormBody,
  IconButton,
  Notice,
  RowGroup,
  Text,
  TextField,
} from '@/components';
import { readingColumn } from '@/components/placement';
import { VERDICTS } from '@/domain/review';
import { keepTyping, missingFrom, reviewDraftKey, startTyping } from '@/domain/reviewDraft';
import { failureText } from '@/locales/failures';
import { lineCommentsQuery, reviewsQuery } from '@/queries/pull';
import { useWasAttempted } from '@/queries/useDraft';
import { space } from '@/styles';
import { deleteWithUndo } from '../components/deleteWithUndo';
import { LinePlace, placeOf } from '../components/LinePlace';
import { MovedNotice } from '../components/MovedNotice';
import { useReviewBlock } from '../hooks/useReviewBlock';
import { useReviewDraft } from '../hooks/useReviewDraft';
import type { SeenPull } from '../hooks/useSeenPull';
import { useSubmitReview } from '../hooks/useSubmitReview';
import { t } from '../strings';

interface Props {
  seen: SeenPull;
  onShowFiles: () => void;
  onSubmitted: () => void;
}

const icons = { approve: Check, requestChanges: FileDiff, comment: MessageSquare };

export function ReviewForm({ seen, onShowFiles, onSubmitted }: Props) {
  const { item, revision, moved, showNewest } = seen;
  const [draft, change] = useReviewDraft(item, revision);
  const { comments } = keepTyping(draft);
  const pendingReview = useQuery({ ...reviewsQuery(item), enabled: false }).data?.find(
    ({ state }) => state === 'pending',
  );
  // Read again as this tab first opens, for a review that was begun elsewhere meanwhile.
  const pending = useQuery(lineCommentsQuery(item)).data?.filter((comment) => comment.pending) ?? [];
  const { submit, busy, error } = useSubmitReview(seen, { onShowFiles, onSubmitted });
  const wasAttempted = useWasAttempted(reviewDraftKey(item));
  const missing = missingFrom(draft, pending.length);
  const blockedBy = useReviewBlock(item.repo, 'send') ?? (missing && t(`missing.${missing}`));

  return (
    <View style={styles.column}>
      <FormBody>
        <View style={styles.form}>
          {moved && <MovedNotice revision={revision} onShow={() => (showNewest(), onShowFiles())} />}
          {pendingReview && (
            <View style={styles.cards}>
              <Notice tone="warning" title={t('pendingReview')} detail={t('pendingDetail')} />
              {pendingReview.body.trim() !== '' && (
                <Card>
                  <Text>{pendingReview.body}</Text>
                </Card>
              )}
              {pending.map((comment) => (
                <Card key={comment.id}>
                  <LinePlace anchor={comment} />
                  <Text>{comment.body}</Text>
                </Card>
              ))}
            </View>
          )}
          <RowGroup
            rows={VERDICTS.map((verdict) => ({
              kind: 'choice',
              label: t(verdict),
              icon: icons[verdict],
              chosen: draft.verdict === verdict,
              disabled: busy,
              onPress: () => change((current) => ({ ...current, verdict })),
            }))}
          />
          <TextField
            multiline
            label={t('summary')}
            value={draft.summary}
            readOnly={busy}
            onChangeText={(summary) => change((current) => ({ ...current, summary }))}
          />
          {Boolean(error) && <FailureNotice error={error} />}
          <Button
            label={wasAttempted && !busy ? failureText('sendAgain') : t('submit')}
            busy={busy}
            blockedBy={blockedBy}
            onPress={() => void submit(draft, pending)}
          />
          {comments.length > 0 && (
            <View style={styles.cards}>
              <Text role="heading" variant="strong" ink="muted">
                {t('drafted', { count: comments.length })}
              </Text>
              {comments.map((comment) => (
                <Card
                  key={placeOf(comment) + comment.commit}
                  onPress={() => (change((current) => startTyping(current, comment)), onShowFiles())}
                  accessory={
                    <IconButton
                      icon={Trash}
                      ink="muted"
                      label={t('deletePlace', { place: placeOf(comment) })}
                      disabled={busy}
                      onPress={() => deleteWithUndo(comment, change)}
                    />
                  }
                >
                  <LinePlace anchor={comment} />
                  <Text>{comment.body}</Text>
                </Card>
              ))}
            </View>
          )}
        </View>
      </FormBody>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { ...readingColumn, flex: 1 },
  form: { gap: space.lg, paddingTop: space.sm },
  cards: { gap: space.gutter },
});
