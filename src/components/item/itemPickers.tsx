import { useQuery } from '@tanstack/react-query';

import type { Item } from '@/domain/item';
import { joinRows } from '@/domain/paging';
import { milestonesQuery } from '@/queries/itemChoices';

import { Picker } from '../Picker';
import { AssigneeSheet, LabelSheet, readingState } from './choiceSheets';
import { editWithUndo } from './editWithUndo';
import { t } from './strings';

/** One tap saves and closes the picker, which is safe since the note that follows offers Undo. */
interface Props {
  /** As `useLiveItem` gives it. */
  item: Item;
  open: boolean;
  onClose: () => void;
}

export const toggleSteps = <Choice,>(choice: Choice, wasChosen: boolean) =>
  wasChosen ? { remove: [choice] } : { add: [choice] };

export function LabelPicker({ item, open, onClose }: Props) {
  if (!open) return null;
  return (
    <LabelSheet
      repos={[item.repo]}
      chosen={item.labels}
      onToggle={(label, wasChosen) => {
        onClose();
        void editWithUndo(item, { type: 'labels', ...toggleSteps(label, wasChosen) });
      }}
      onClose={onClose}
    />
  );
}

export function AssigneePicker({ item, open, onClose }: Props) {
  if (!open) return null;
  return (
    <AssigneeSheet
      repos={[item.repo]}
      chosen={item.assignees}
      onToggle={(person, wasChosen) => {
        onClose();
        void editWithUndo(item, { type: 'assignees', ...toggleSteps(person, wasChosen) });
      }}
      onClose={onClose}
    />
  );
}

export function MilestonePicker(props: Props) {
  return props.open ? <MilestoneSheet {...props} /> : null;
}

function MilestoneSheet({ item, onClose }: Props) {
  const read = useQuery(milestonesQuery(item.repo));
  const current = item.milestone;
  const milestones = joinRows(({ id }) => id, read.data ?? [], current ? [current] : []);
  const options = [
    { value: null, label: t('noMilestone') },
    ...milestones.map(({ id, title }) => ({ value: id, label: title })),
  ];
  return (
    <Picker
      {...readingState([read])}
      open
      title={t('milestone')}
      options={read.data ? options : []}
      chosen={[current?.id ?? null]}
      onPick={(id) => {
        const milestone = milestones.find((one) => one.id === id) ?? null;
        if (milestone?.id !== current?.id) void editWithUndo(item, { type: 'milestone', milestone });
      }}
      onClose={onClose}
    />
  );
}
