import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageSquare from 'lucide-react-native/icons/message-square';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { memo } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';

import {
  Card,
  Icon,
  LabelPill,
  StatusIcon,
  statusName,
  SwipeRow,
  Text,
  type SwipeAction,
} from '@/components';
import { editWithUndo, toggleSteps } from '@/components/item';
import { useAge } from '@/components/useAge';
import { commentDraftKey } from '@/domain/comment';
import { itemStatus, type Item } from '@/domain/item';
import { reviewDraftKey } from '@/domain/reviewDraft';
import type { Person } from '@/domain/person';
import { useIsUnread } from '@/queries/inbox';
import { useHasDraft } from '@/queries/useDraft';
import { defineStyles, radius, space } from '@/styles';

import { t } from '../strings';

interface Props {
  item: Item;
  me: Person;
  showsRepo: boolean;
  /** Its state is not the list's, as when it has just been closed. */
  showsState: boolean;
  selecting: boolean;
  /** Selected, or open in the pane beside the list. */
  marked: boolean;
  stateBlockedBy: string | undefined;
  assignBlockedBy: string | undefined;
  /** It is out of sight, so it may keep what it shows until the rows in sight are drawn. */
  canWait: boolean;
  onPress: (item: Item) => void;
  onLongPress: (item: Item) => void;
}

const MAX_LABELS = 5;

function stateAction(item: Item, blockedBy?: string): SwipeAction | null {
  if (item.merged) return null;
  const isOpen = item.state === 'open';
  return {
    label: t(isOpen ? 'closeRow' : 'reopenRow', { number: item.number }),
    caption: t(isOpen ? 'close' : 'reopen'),
    icon: isOpen ? CircleCheck : RotateCcw,
    hue: isOpen ? 'closed' : 'open',
    blockedBy,
    onPress: () => void editWithUndo(item, { type: 'state', state: isOpen ? 'closed' : 'open' }),
  };
}

function assignAction(item: Item, me: Person, blockedBy?: string): SwipeAction {
  const isMine = item.assignees.some(({ id }) => id === me.id);
  return {
    label: t(isMine ? 'unassignRow' : 'assignRow', { number: item.number }),
    caption: t(isMine ? 'unassignMe' : 'assignMe'),
    icon: isMine ? UserMinus : UserPlus,
    hue: 'accent',
    blockedBy,
    onPress: () => void editWithUndo(item, { type: 'assignees', ...toggleSteps(me, isMine) }),
  };
}

function ItemCard(props: Props) {
  const { item, me, showsRepo, showsState, selecting, marked } = props;
  const { labels, assignees, commentsCount } = item;
  const styles = useStyles();
  const unread = useIsUnread(item);
  const hasReviewDraft = useHasDraft(reviewDraftKey(item));
  const hasDraft = useHasDraft(commentDraftKey(item)) || hasReviewDraft;
  const age = useAge(item.updatedAt);
  const status = itemStatus(item);
  const names = assignees.map(({ login }) => login).join(', ');

  return (
    <SwipeRow
      id={item.id}
      left={selecting ? null : assignAction(item, me, props.assignBlockedBy)}
      right={selecting ? null : stateAction(item, props.stateBlockedBy)}
    >
      <Card
        selected={marked}
        onPress={() => props.onPress(item)}
        onLongPress={() => props.onLongPress(item)}
        leading={
          <View style={styles.leading}>
            {selecting ? (
              <Icon glyph={marked ? SquareCheck : Square} ink={marked ? 'accent' : 'muted'} />
            ) : (
              <StatusIcon kind={item.kind} status={status} />
            )}
            {unread && <View role="img" aria-label={t('unread')} style={styles.unread} />}
          </View>
        }
      >
        <Text variant="title" ink={showsState ? 'muted' : 'text'} numberOfLines={3}>
          {item.title}
        </Text>
        <View style={styles.line}>
          <Text variant="caption" ink="muted" style={styles.facts}>
            {`${showsRepo ? `${item.repo} ` : ''}#${item.number} • ${showsState ? '' : age}`}
            {showsState && (
              <Text variant="tag" ink={status}>
                {statusName(status)}
              </Text>
            )}
          </Text>
          {commentsCount > 0 && (
            <View
              collapsable={false}
              role="img"
              aria-label={t('comments', { count: commentsCount })}
              style={styles.count}
            >
              <Icon glyph={MessageSquare} size={14} ink="muted" />
              <Text variant="caption" ink="muted">
                {commentsCount}
              </Text>
            </View>
          )}
        </View>
        {(labels.length + assignees.length > 0 || hasDraft) && (
          <View style={styles.tags}>
            {labels.slice(0, MAX_LABELS).map((label, index) => (
              <LabelPill key={index} label={label} />
            ))}
            {labels.length > MAX_LABELS && (
              <Text variant="tag" ink="muted">{`+${labels.length - MAX_LABELS}`}</Text>
            )}
            {names !== '' && (
              <Text variant="caption" ink="muted" numberOfLines={2}>
                {t('assignedTo', { names })}
              </Text>
            )}
            {hasDraft && (
              <Text variant="tag" ink="warning">
                {t('draft')}
              </Text>
            )}
          </View>
        )}
      </Card>
    </SwipeRow>
  );
}

export const ItemRow = memo(ItemCard, (last, next) => next.canWait || shallow(last, next));

const useStyles = defineStyles((palette) => ({
  leading: { alignItems: 'center', gap: space.sm },
  unread: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: palette.accent },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  facts: { flex: 1 },
  count: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: space.xs,
    paddingTop: 2,
  },
}));
