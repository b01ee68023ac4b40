import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';

import { Picker, showFailure, showUndoNote, type PickerOption } from '@/components';
import { itemOf, type InboxItem } from '@/domain/inbox';
import { subjectTitle } from '@/locales/notifications';
import { useMute, useWatch } from '@/queries/inbox';
import { useWriteBlock } from '@/queries/useAccount';

import { rowName, toggleRead } from '../actions';
import { t } from '../strings';

type Command = 'mark' | 'mute' | 'watch';

function switchWithUndo(set: (on: boolean) => Promise<void>, on: boolean, note: string): void {
  set(on).then(() => showUndoNote(note, () => void set(!on).catch(showFailure)), showFailure);
}

export function RowMenu({ row, onClose }: { row: InboxItem; onClose: () => void }) {
  const { repo } = row;
  const item = itemOf(row);
  const markBlock = useWriteBlock('notification');
  const mute = useMute(item ?? { repo, number: 0 }, item !== null);
  const watch = useWatch(repo, repo !== '');
  // Until the forge says, assume what brings most rows here, so that the menu seldom changes under a finger.
  const { muted = false } = mute;
  const { watching = true } = watch;

  const options: (PickerOption<Command> | false)[] = [
    !row.pinned && {
      value: 'mark',
      label: t(row.unread ? 'markRead' : 'markUnread'),
      icon: row.unread ? MailOpen : Mail,
      blockedBy: markBlock,
    },
    item !== null && {
      value: 'mute',
      label: t(muted ? 'unmute' : 'mute'),
      detail: t(muted ? 'unmuteDetail' : 'muteDetail'),
      icon: muted ? Bell : BellOff,
      blockedBy: mute.blockedBy,
    },
    repo !== '' && {
      value: 'watch',
      label: t(watching ? 'unwatch' : 'watch'),
      detail: t(watching ? 'unwatchDetail' : 'watchDetail'),
      icon: watching ? EyeOff : Eye,
      blockedBy: watch.blockedBy,
    },
  ];
  const commands: Record<Command, () => void> = {
    mark: () => toggleRead(row),
    mute: () => switchWithUndo(mute.setMuted, !muted, t(muted ? 'unmuted' : 'muted', { row: rowName(row) })),
    watch: () =>
      switchWithUndo(watch.setWatching, !watching, t(watching ? 'unwatched' : 'watching', { repo })),
  };

  return (
    <Picker
      open
      title={subjectTitle(row)}
      options={options.filter((option) => option !== false)}
      onPick={(command) => commands[command]()}
      onClose={onClose}
    />
  );
}
