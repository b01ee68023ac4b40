import { useState } from 'react';

import { RowGroup } from '@/components';
import { AssigneeSheet, LabelSheet } from '@/components/item';
import type { IssueDraft } from '@/domain/issueDraft';
import { withLabel, without } from '@/domain/itemChange';

import { t } from '../strings';

interface Props {
  draft: IssueDraft;
  blockedBy: string | undefined;
  onChange: (fields: Partial<IssueDraft>) => void;
}

export function PeopleAndLabels({ draft: { repo, assignees, labels }, blockedBy, onChange }: Props) {
  const [picking, setPicking] = useState<'assignees' | 'labels' | null>(null);
  const sheet = { repos: [repo], onClose: () => setPicking(null) };
  const row = (name: 'assignees' | 'labels', chosen: string[]) => ({
    kind: 'link' as const,
    label: t(name),
    value: chosen.join(', ') || t('none'),
    blockedBy,
    onPress: () => setPicking(name),
  });

  function pick(fields: Partial<IssueDraft>) {
    onChange(fields);
    setPicking(null);
  }

  const logins = assignees.map(({ login }) => login);
  const names = labels.map(({ name }) => name);
  return (
    <>
      <RowGroup rows={[row('assignees', logins), row('labels', names)]} />
      {picking === 'assignees' && (
        <AssigneeSheet
          {...sheet}
          chosen={assignees}
          onToggle={(person, wasChosen) =>
            pick({ assignees: wasChosen ? without(assignees, [person]) : [...assignees, person] })
          }
        />
      )}
      {picking === 'labels' && (
        <LabelSheet
          {...sheet}
          chosen={labels}
          onToggle={(label, wasChosen) =>
            pick({ labels: wasChosen ? without(labels, [label]) : withLabel(labels, label) })
          }
        />
      )}
    </>
  );
}
