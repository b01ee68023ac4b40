import CircleDot from 'lucide-react-native/icons/circle-dot';
import GitPullRequest from 'lucide-react-native/icons/git-pull-request';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactNode } from 'react';

import { EmptyState, Screen, SplitView, useIsWide, useOpenItem } from '@/components';
import type { ItemKind } from '@/domain/item';
import { useWriteBlock } from '@/queries/useAccount';
import type { TrailStop } from '@/stores/trail';

import { chosenRepo } from '../choices';
import { ItemList, type ItemListHandle } from '../components/ItemList';
import { openNewIssue } from '../routes';
import { t } from '../strings';

interface Props {
  kind: ItemKind;
  /** Draws the pane beside the list on a wide window. `onStep` shows another item there. */
  renderDetail: (item: TrailStop, onStep: (item: TrailStop) => void) => ReactNode;
}

export function ItemListScreen({ kind, renderDetail }: Props) {
  const wide = useIsWide();
  const list = useRef<ItemListHandle>(null);
  const openItem = useOpenItem();
  const blockedBy = useWriteBlock('issue');
  const [opened, setOpened] = useState<TrailStop | null>(null);
  const newIssue = {
    icon: Plus,
    label: t('newIssue'),
    blockedBy,
    onPress: () => openNewIssue(chosenRepo(kind)),
  };

  return (
    <SplitView
      list={
        <Screen root title={t(`${kind}Title`)} actions={[newIssue]} onRefresh={() => list.current?.refresh()}>
          <ItemList ref={list} kind={kind} opened={opened} onOpen={wide ? setOpened : openItem} />
        </Screen>
      }
      detail={opened && renderDetail(opened, setOpened)}
      hint={<EmptyState icon={kind === 'issue' ? CircleDot : GitPullRequest} title={t(`${kind}Hint`)} />}
      onCloseDetail={() => setOpened(null)}
    />
  );
}
