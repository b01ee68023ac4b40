import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Tag from 'lucide-react-native/icons/tag';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';

import { ActionStrip, Button, IconButton, Text, type StripAction } from '@/components';
import { AssigneeSheet, LabelSheet, toggleSteps } from '@/components/item';
import type { Item, ItemState, Label } from '@/domain/item';
import { savedQueries } from '@/queries/client';
import { labelsQuery } from '@/queries/itemChoices';
import { defineStyles, space } from '@/styles';

import type { BulkEdit, ChangeFor } from '../hooks/useBulkEdit';
import type { Refusal } from '../hooks/useRefusal';
import { t } from '../strings';

interface Props {
  items: Item[];
  /** The list's state, which decides between Close and Reopen. */
  state: ItemState;
  blockedBy: string | undefined;
  refusal: Refusal;
  onEdit: BulkEdit['run'];
  onSelectAll: () => void;
  onStop: () => void;
}

/** Each repository has labels of its own, so a label is matched by its name. */
function labelChange({ name }: Label, wasChosen: boolean): ChangeFor {
  const isNamed = (label: Label) => label.name === name;
  return (item) => {
    if (wasChosen) return { type: 'labels', remove: item.labels.filter(isNamed) };
    const known = savedQueries.read<Record<string, Label[]>>(labelsQuery(item.repo).queryKey) ?? {};
    const label = [item.labels, ...Object.values(known)].flat().find(isNamed);
    return label ? { type: 'labels', add: [label] } : t('noSuchLabel', { name });
  };
}

function sharedBy<Value>(sets: Value[][], keyOf: (value: Value) => string): Value[] {
  const [first = [], ...rest] = sets;
  return first.filter((value) => rest.every((set) => set.some((other) => keyOf(other) === keyOf(value))));
}

export function SelectionBar({ items, state, blockedBy, refusal, onEdit, onSelectAll, onStop }: Props) {
  const styles = useStyles();
  const [picking, setPicking] = useState<'labels' | 'assignees' | null>(null);
  const sheet = { repos: [...new Set(items.map(({ repo }) => repo))], onClose: () => setPicking(null) };

  function edit(changeFor: ChangeFor, words: Parameters<Props['onEdit']>[2] = 'changedMany') {
    onStop();
    const deed = words === 'changedMany' ? 'triage' : 'state';
    void onEdit(items, (item) => refusal(deed, item) ?? changeFor(item), words);
  }

  /** An action stays open while it can change one item. The others are then listed as failed. */
  function whyNot(deed: Parameters<Refusal>[0]): string | undefined {
    const reasons = items.map((item) => refusal(deed, item));
    return blockedBy ?? (reasons.every(Boolean) ? (reasons[0] ?? t('noneSelected')) : undefined);
  }

  const closes = items.length > 0 ? items.some((item) => item.state === 'open') : state === 'open';
  const actions: StripAction[] = [
    {
      label: t(closes ? 'closeSelected' : 'reopenSelected'),
      caption: t(closes ? 'close' : 'reopen'),
      icon: closes ? CircleCheck : RotateCcw,
      hue: closes ? 'closed' : 'open',
      blockedBy: whyNot('state'),
      onPress: () =>
        edit(
          () => ({ type: 'state', state: closes ? 'closed' : 'open' }),
          closes ? 'closedMany' : 'reopenedMany',
        ),
    },
    {
      label: t('assignSelected'),
      caption: t('assign'),
      icon: UserPlus,
      hue: 'accent',
      blockedBy: whyNot('triage'),
      onPress: () => setPicking('assignees'),
    },
    {
      label: t('labelSelected'),
      caption: t('labels'),
      icon: Tag,
      hue: 'warning',
      blockedBy: whyNot('triage'),
      onPress: () => setPicking('labels'),
    },
  ];

  return (
    <View style={styles.bar}>
      <View style={styles.heading}>
        <IconButton icon={X} label={t('stopSelecting')} onPress={onStop} />
        <Text variant="title" aria-live="polite" style={styles.count}>
          {t('selected', { count: items.length })}
        </Text>
        <Button kind="plain" label={t('selectAll')} onPress={onSelectAll} />
      </View>
      <ActionStrip actions={actions} />
      {picking === 'labels' && (
        <LabelSheet
          {...sheet}
          chosen={sharedBy(
            items.map(({ labels }) => labels),
            ({ name }) => name,
          )}
          onToggle={(label, wasChosen) => edit(labelChange(label, wasChosen))}
        />
      )}
      {picking === 'assignees' && (
        <AssigneeSheet
          {...sheet}
          chosen={sharedBy(
            items.map(({ assignees }) => assignees),
            ({ login }) => login,
          )}
          onToggle={(person, wasChosen) =>
            edit(() => ({ type: 'assignees', ...toggleSteps(person, wasChosen) }))
          }
        />
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  bar: { borderTopWidth: 1, borderColor: palette.line, backgroundColor: palette.card },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingLeft: space.xs },
  count: { flexGrow: 1 },
}));
