import { useState } from 'react';
import { useStore } from 'zustand';

import { RowGroup, showFailure, showNote, type RowSpec } from '@/components';
import { useAge } from '@/components/useAge';
import { notifier } from '@/device/notifier';
import { ForgeError } from '@/domain/failure';
import { POLL_INTERVALS } from '@/domain/preferences';
import { failureSentence } from '@/locales/failures';
import { askPermission, checkNow, syncSchedule } from '@/poll/schedule';
import { pollStore } from '@/stores/pollState';
import { preferencesStore } from '@/stores/preferences';

import { t } from '../strings';
import { usePermission } from '../hooks/usePermission';

const TYPES = ['notifyPR', 'notifyIssue', 'notifyRelease', 'notifyOther'] as const;

async function openSettings(): Promise<void> {
  if (!(await notifier.openSettings())) showNote(t('inBrowser'));
}

const permissionRows: Record<'askable' | 'denied', RowSpec> = {
  askable: {
    kind: 'action',
    label: t('allow'),
    detail: t('why'),
    onPress: () => void askPermission().catch(showFailure),
  },
  denied: {
    kind: 'action',
    label: t('enable'),
    detail: t('deniedDetail'),
    onPress: () => void openSettings().catch(showFailure),
  },
};

function useLastCheck(): string {
  const lastCheckedAt = useStore(pollStore, (state) => state.lastCheckedAt);
  const failure = useStore(pollStore, (state) => state.failure);
  const checkedAge = useAge(lastCheckedAt ?? 0);
  const failedAge = useAge(failure?.at ?? 0);

  const checked = lastCheckedAt === null ? null : t('checked', { age: checkedAge });
  if (!failure) return checked ?? t('neverChecked');
  const reason = failureSentence(failure.kind && new ForgeError(failure.kind, null, failure.detail));
  return [t('failed', { age: failedAge, reason }), checked].filter(Boolean).join('\n');
}

export function NotificationSettings() {
  const preferences = useStore(preferencesStore);
  const permission = usePermission();
  const lastCheck = useLastCheck();
  const [running, setRunning] = useState(0);

  // The row stays live while a check runs: a second tap looks again, for what has happened since.
  async function check(): Promise<void> {
    setRunning((count) => count + 1);
    await (permission === 'askable' ? askPermission().catch(showFailure) : syncSchedule());
    await checkNow();
    setRunning((count) => count - 1);
  }

  return (
    <>
      <RowGroup
        title={t('title')}
        rows={[
          permission !== null && permission !== 'granted' && permissionRows[permission],
          ...TYPES.map((type): RowSpec => ({
            kind: 'toggle',
            label: t(type),
            detail: type === 'notifyRelease' ? t('releaseDetail') : undefined,
            on: preferences[type],
            onChange: (on) => preferencesStore.setState({ [type]: on }),
          })),
          {
            kind: 'action',
            label: t('checkNow'),
            detail: running > 0 ? t('checking') : lastCheck,
            disabled: permission === 'denied',
            onPress: () => void check(),
          },
        ]}
      />
      <RowGroup
        title={t('interval')}
        footer={t('intervalFooter')}
        rows={POLL_INTERVALS.map((pollMinutes) => ({
          kind: 'choice',
          label: t('minutes', { count: pollMinutes }),
          chosen: pollMinutes === preferences.pollMinutes,
          onPress: () => preferencesStore.setState({ pollMinutes }),
        }))}
      />
    </>
  );
}
