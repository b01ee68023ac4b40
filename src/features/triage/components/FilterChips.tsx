import { useQuery } from '@tanstack/react-query';
import { memo, useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { Chip, ChipStrip, showNote } from '@/components';
import { isSameName } from '@/domain/itemFilter';
import { labelsQuery } from '@/queries/itemChoices';

import type { ListChoices } from '../choices';
import { t } from '../strings';
import { LabelFilterSheet, OwnerFilterSheet, RepositoryFilterSheet } from './filterSheets';

type Props = Pick<ListChoices, 'filters'>;
type Toggle = 'created' | 'assigned' | 'mentioned' | 'reviewRequested' | 'thisWeek';

const sheets = { owner: OwnerFilterSheet, repo: RepositoryFilterSheet, label: LabelFilterSheet };

/** A label that was chosen before the repository may turn out to be its organisation's. */
function useAnswerableLabel({ filter: { repo, label }, choose }: ListChoices['filters']): void {
  const { data } = useQuery({ ...labelsQuery(repo ?? ''), enabled: Boolean(repo && label) });
  const isChosen = ({ name }: { name: string }) => isSameName(name, label ?? '');
  const unanswerable = Boolean(data?.organisation.some(isChosen) && !data.own.some(isChosen));
  useEffect(() => {
    if (!unanswerable) return;
    choose({ label: undefined });
    showNote(t('labelCleared'), { detail: t('organisationLabelInRepo') });
  }, [choose, unanswerable]);
}

function Chips({ filters }: Props) {
  const { filter, fixedRepo, isNarrowed, choose, clear } = filters;
  const [picking, setPicking] = useState<keyof typeof sheets | null>(null);
  const Sheet = picking && sheets[picking];
  useAnswerableLabel(filters);

  const toggle = (name: Toggle, blockedBy?: string) => (
    <Chip
      label={t(name)}
      active={Boolean(filter[name])}
      disabled={Boolean(blockedBy)}
      hint={blockedBy}
      onPress={() => choose({ [name]: filter[name] ? undefined : true })}
    />
  );
  const picker = (name: keyof typeof sheets, blockedBy?: string) => (
    <Chip
      picker
      label={t(name)}
      value={filter[name]}
      disabled={Boolean(blockedBy)}
      hint={blockedBy}
      onPress={() => setPicking(name)}
    />
  );

  return (
    <>
      <ChipStrip onClear={isNarrowed ? clear : undefined}>
        {toggle('created')}
        {toggle('assigned')}
        {toggle('mentioned')}
        {toggle(
          'reviewRequested',
          filter.kind === 'issue' ? t('noReviewsOfIssues') : filter.repo && t('noReviewsInRepo'),
        )}
        {picker('label')}
        {!fixedRepo && picker('repo', filter.reviewRequested && t('noReviewsInRepo'))}
        {!fixedRepo && picker('owner', filter.repo && t('ownerFromRepo'))}
        {toggle('thisWeek')}
      </ChipStrip>
      {Sheet && <Sheet filter={filter} onChoose={choose} onClose={() => setPicking(null)} />}
    </>
  );
}

const withoutState = ({ filters }: Props) => ({ ...filters.filter, state: undefined });

/** A switch between Open and Closed leaves the chips as they are. */
export const FilterChips = memo(Chips, (last, next) => shallow(withoutState(last), withoutState(next)));
