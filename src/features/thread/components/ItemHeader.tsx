import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Milestone from 'lucide-react-native/icons/milestone';
import { memo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Avatar, Icon, LabelPill, Pill, StatusPill, Tap, Text } from '@/components';
import { readingColumn } from '@/components/placement';
import { itemStatus, type Item } from '@/domain/item';
import { relativeTime } from '@/locales/time';
import { size, space } from '@/styles';
import { t } from '../strings';

interface Props {
  item: Item;
  folded: boolean;
  onUnfold: () => void;
}

/** Of the window's height. A taller header, as with large text, scrolls. */
const LARGEST_SHARE = 0.25;
const SHOWN_AVATARS = 3;

export const ItemHeader = memo(function ItemHeader({ item, folded, onUnfold }: Props) {
  const { height } = useWindowDimensions();
  const { title, author, assignees, labels, milestone } = item;
  const status = <StatusPill kind={item.kind} status={itemStatus(item)} />;

  if (folded) {
    return (
      <Tap accessibilityHint={t('showDetails')} aria-expanded={false} style={styles.line} onPress={onUnfold}>
        <View>{status}</View>
        <Text variant="title" numberOfLines={1} style={styles.fill}>
          {title}
        </Text>
        <Icon glyph={ChevronDown} size={18} ink="muted" />
      </Tap>
    );
  }

  return (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      style={[styles.frame, { maxHeight: height * LARGEST_SHARE }]}
      contentContainerStyle={styles.content}
    >
      <Text role="heading" variant="header" selectable maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
      <View style={styles.facts}>
        <View>{status}</View>
        <Text variant="caption" ink="muted">
          {t('openedBy', { login: author.login, time: relativeTime(item.createdAt) })}
        </Text>
      </View>
      {(assignees.length > 0 || labels.length > 0 || milestone) && (
        <View style={styles.facts}>
          {assignees.length > 0 && (
            <View style={styles.assignees}>
              {assignees.slice(0, SHOWN_AVATARS).map((person) => (
                <Avatar key={person.id} person={person} size={20} />
              ))}
              <Text variant="caption" ink="muted">
                {t('assignedTo', { logins: assignees.map(({ login }) => login).join(', ') })}
              </Text>
            </View>
          )}
          {labels.map((label) => (
            <LabelPill key={label.id} label={label} />
          ))}
          {milestone && <Pill icon={Milestone} text={milestone.title} />}
        </View>
      )}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  line: {
    ...readingColumn,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  fill: { flex: 1 },
  frame: { ...readingColumn, flexGrow: 0 },
  content: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: 2, paddingBottom: space.md },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  assignees: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs, marginRight: 2 },
});
