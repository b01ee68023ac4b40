import { router, type Href } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BookMarked from 'lucide-react-native/icons/book-marked';
import Milestone from 'lucide-react-native/icons/milestone';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import { showFailure, showNote } from '@/components';
import { MilestonePicker } from '@/components/item';
import { routeTo, webPathTo } from '@/domain/target';
import { useMute } from '@/queries/inbox';
import { useBlockedBy } from '../hooks/useBlockedBy';
import type { LoadedThread } from '../hooks/useThread';
import { shareLink } from '../share';
import { t } from '../strings';
import { CommandMenu } from './CommandMenu';
import { TitleDialog } from './TitleDialog';

export type MenuStage = 'menu' | 'title' | 'milestone';

interface Props {
  thread: LoadedThread;
  stage: MenuStage;
  onStage: (change: (stage: MenuStage | null) => MenuStage | null) => void;
}

/** The less frequent actions, and the dialogs that they lead to. */
export function ItemMenu({ thread, stage, onStage }: Props) {
  const { item } = thread;
  const blockedBy = useBlockedBy(thread);
  const { muted, setMuted, blockedBy: muteBlock } = useMute(item);
  // The menu closes after its command has moved on to the next stage.
  const close = () => onStage((current) => (current === stage ? null : current));

  if (stage === 'title') return <TitleDialog item={item} blockedBy={blockedBy('title')} onClose={close} />;
  if (stage === 'milestone') return <MilestonePicker open item={item} onClose={close} />;
  return (
    <CommandMenu
      title={`#${item.number}`}
      onClose={close}
      commands={[
        {
          icon: Pencil,
          label: t('editTitle'),
          blockedBy: blockedBy('title'),
          run: () => onStage(() => 'title'),
        },
        {
          icon: Milestone,
          label: t('milestone'),
          detail: item.milestone?.title,
          blockedBy: blockedBy('triage'),
          run: () => onStage(() => 'milestone'),
        },
        {
          icon: muted ? Bell : BellOff,
          label: t(muted ? 'unmute' : 'mute'),
          blockedBy: muteBlock,
          run: () => setMuted(!muted).then(() => showNote(t(muted ? 'unmuted' : 'muted')), showFailure),
        },
        { icon: Share2, label: t('shareLink'), run: () => shareLink(webPathTo({ ...item, type: 'item' })) },
        {
          icon: BookMarked,
          label: t('openRepository'),
          run: () => router.push(routeTo({ type: 'repository', repo: item.repo }) as Href),
        },
      ]}
    />
  );
}
