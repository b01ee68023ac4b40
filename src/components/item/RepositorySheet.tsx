import { useState } from 'react';

import { joinRows } from '@/domain/paging';
import type { Repository } from '@/domain/repository';
import { repositoryList } from '@/queries/repository';
import { usePagedQuery } from '@/queries/usePagedQuery';

import { Picker } from '../Picker';
import { t } from './strings';
import { useSettled } from './useSettled';

interface Props {
  chosen: string | undefined;
  /** Adds a first choice of no repository, under this name. */
  noneLabel?: string;
  /** More names to offer than the user's own repositories. */
  others?: string[];
  blockedBy?: (repository: Repository) => string | undefined;
  onPick: (repo: string | undefined) => void;
  onClose: () => void;
}

/** The user's repositories, most recently updated first. Mount it to show it. */
export function RepositorySheet({ chosen, noneLabel, others = [], blockedBy, onPick, onClose }: Props) {
  const [typed, setTyped] = useState('');
  const needle = typed.trim().toLowerCase();
  // The forge searches names without their owner.
  const name = needle.slice(needle.indexOf('/') + 1);
  const asked = useSettled(name);
  const all = usePagedQuery(repositoryList('mine'));
  const found = usePagedQuery({ ...repositoryList('mine', asked), enabled: asked !== '' && all.hasMore });
  const list = asked && all.hasMore ? found : all;

  const options = joinRows<{ value: string; label: string; blockedBy?: string }>(
    ({ value }) => value.toLowerCase(),
    [...all.rows, ...found.rows].map((one) => ({
      value: one.fullName,
      label: one.fullName,
      blockedBy: blockedBy?.(one),
    })),
    all.loading ? [] : [...(chosen ? [chosen] : []), ...others].map((value) => ({ value, label: value })),
  ).filter(({ value }) => value.toLowerCase().includes(needle));

  return (
    <Picker<string | null>
      open
      title={t('repository')}
      emptyTitle={t('noRepositories')}
      options={noneLabel && !needle ? [{ value: null, label: noneLabel }, ...options] : options}
      chosen={[chosen ?? null]}
      loading={list.loading || (all.hasMore && asked !== name)}
      error={list.error}
      onRetry={() => void list.refresh()}
      onSearch={setTyped}
      onEndReached={list.loadMore}
      onPick={(repo) => onPick(repo ?? undefined)}
      onClose={onClose}
    />
  );
}
