import Bell from 'lucide-react-native/icons/bell';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { memo } from 'react';
import { View } from 'react-native';

import { Card, Icon, IconButton, Pill, StatusIcon, SwipeRow, Text, type SwipeAction } from '@/components';
import { useAge } from '@/components/useAge';
import { fromSeconds, itemOf, type InboxItem, type Reason } from '@/domain/inbox';
import { subjectTitle, subjectTypeName } from '@/locales/notifications';
import { defineStyles, radius, space, type Hue } from '@/styles';

import { rowName, toggleRead } from '../actions';
import { t } from '../strings';

interface Props {
  row: InboxItem;
  reason: Reason | undefined;
  /** Open in the pane beside the list. */
  selected: boolean;
  blockedBy: string | undefined;
  onOpen: (row: InboxItem) => void;
  onMenu: (row: InboxItem) => void;
}

const hues: Record<Reason, Hue> = {
  reviewRequested: 'warning',
  assigned: 'accent',
  mentioned: 'accent',
  mine: 'draft',
};

/** Marking a pinned thread would unpin it. */
function markAction(row: InboxItem, blockedBy?: string): SwipeAction | null {
  if (row.pinned) return null;
  return {
    label: t(row.unread ? 'markRowRead' : 'markRowUnread', { row: rowName(row) }),
    caption: t(row.unread ? 'read' : 'unread'),
    icon: row.unread ? MailOpen : Mail,
    hue: 'accent',
    blockedBy,
    onPress: () => toggleRead(row),
  };
}

export const InboxRow = memo(function InboxRow({ row, reason, selected, blockedBy, onOpen, onMenu }: Props) {
  const styles = useStyles();
  const age = useAge(fromSeconds(row.updatedAt));
  const item = itemOf(row);
  const facts = [item ? `#${item.number}` : subjectTypeName(row.subjectType), age];
  if (row.pinned) facts.push(t('pinned'));

  return (
    <SwipeRow id={row.id} right={markAction(row, blockedBy)}>
      <Card
        selected={selected}
        onPress={() => onOpen(row)}
        onLongPress={() => onMenu(row)}
        leading={
          <View style={styles.leading}>
            {item ? <StatusIcon kind={item.kind} status={row.status} /> : <Icon glyph={Bell} ink="muted" />}
            {row.unread && <View role="img" aria-label={t('unread')} style={styles.unread} />}
          </View>
        }
        accessory={
          <IconButton
            icon={Ellipsis}
            ink="muted"
            label={t('rowMenu', { row: rowName(row) })}
            onPress={() => onMenu(row)}
          />
        }
      >
        <Text variant="title" ink={row.unread || row.pinned ? 'text' : 'muted'} numberOfLines={3}>
          {subjectTitle(row)}
        </Text>
        <View style={styles.line}>
          <Text variant="caption" ink="muted">
            {facts.join(' • ')}
          </Text>
          {reason && <Pill text={t(reason)} hue={hues[reason]} />}
        </View>
      </Card>
    </SwipeRow>
  );
});

const useStyles = defineStyles((palette) => ({
  leading: { alignItems: 'center', gap: 10 },
  unread: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: palette.accent },
  // As high as a pill, so that rows keep their place when the reasons arrive.
  line: { minHeight: 24, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
}));
