import CheckCheck from 'lucide-react-native/icons/check-check';
import { useCallback, useLayoutEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  Chip,
  ChipStrip,
  EmptyState,
  PagedList,
  Screen,
  showFailure,
  showNote,
  SplitView,
  Text,
  useIsWide,
  openTarget,
  useOpenItem,
} from '@/components';
import { itemOf, subjectKey, type InboxItem } from '@/domain/inbox';
import { itemKey } from '@/domain/item';
import { repositoryName } from '@/locales/notifications';
import { listingOf } from '@/queries/inboxLists';
import { markRead } from '@/queries/inboxMarks';
import { useWriteBlock } from '@/queries/useAccount';
import { extendList } from '@/queries/usePagedQuery';
import { setTrail, type TrailStop } from '@/stores/trail';
import { space } from '@/styles';

import { markAllWithUndo } from '../actions';
import { InboxRow } from '../components/InboxRow';
import { RowMenu } from '../components/RowMenu';
import { useInboxRows, VIEWS } from '../hooks/useInboxRows';
import { stopsOf, useReadAhead } from '../hooks/useReadAhead';
import { t } from '../strings';
import { useView } from '../view';

interface Props {
  /** Draws the pane beside the list on a wide window. `onStep` shows another item there. */
  renderDetail: (item: TrailStop, onStep: (item: TrailStop) => void) => ReactNode;
}

/** A thread, or the heading of the group that starts with it. */
interface Entry {
  type: 'heading' | 'thread';
  row: InboxItem;
}

const entriesOf = (rows: InboxItem[]) =>
  rows.flatMap((row, index): Entry[] => {
    const thread: Entry = { type: 'thread', row };
    return row.repo === rows[index - 1]?.repo ? [thread] : [{ type: 'heading', row }, thread];
  });
const keyOf = ({ type, row }: Entry) => `${type}${row.id}`;
const typeOf = ({ type }: Entry) => type;

export function InboxScreen({ renderDetail }: Props) {
  const wide = useIsWide();
  const blockedBy = useWriteBlock('notification');
  const view = useView();
  const [opened, setOpened] = useState<TrailStop | null>(null);
  const [menuRow, setMenuRow] = useState<InboxItem | null>(null);
  const openItem = useOpenItem();
  const openedKey = opened && itemKey(opened);
  const inbox = useInboxRows(view, openedKey);
  const { rows, reasons, spec } = inbox;
  const entries = useMemo(() => entriesOf(rows), [rows]);
  useReadAhead(rows);

  function open(row: InboxItem): void {
    const item = itemOf(row);
    if (row.unread && !blockedBy) markRead(row).catch(showFailure);
    if (!row.target) return showNote(t('gone'));

    async function loadMore() {
      await extendList(spec);
      return stopsOf(inbox.visibleOf(listingOf(spec)?.rows ?? []));
    }
    if (item) setTrail(stopsOf(rows), inbox.hasMore ? loadMore : undefined);
    if (item && wide) setOpened(item);
    else if (item) openItem(item);
    else openTarget(row.target);
  }

  // Rows are memoised, so they get a function that never changes.
  const latestOpen = useRef(open);
  useLayoutEffect(() => {
    latestOpen.current = open;
  });
  const onOpen = useCallback((row: InboxItem) => latestOpen.current(row), []);

  const renderEntry = useCallback(
    ({ type, row }: Entry) =>
      type === 'heading' ? (
        <Text role="heading" variant="strong" ink="muted" numberOfLines={2} style={styles.heading}>
          {repositoryName(row.repo)}
        </Text>
      ) : (
        <InboxRow
          row={row}
          reason={reasons?.[subjectKey(row)]}
          selected={subjectKey(row) === openedKey}
          blockedBy={blockedBy}
          onOpen={onOpen}
          onMenu={setMenuRow}
        />
      ),
    [reasons, openedKey, blockedBy, onOpen],
  );

  const markAll = {
    icon: CheckCheck,
    label: t('markAll'),
    blockedBy,
    disabled: !rows.some((row) => row.unread) && !inbox.hasMore,
    onPress: () => markAllWithUndo(spec, inbox.matches),
  };

  return (
    <SplitView
      list={
        <Screen root title={t('title')} actions={[markAll]} onRefresh={inbox.refresh}>
          <ChipStrip>
            {VIEWS.map((name) => (
              <Chip
                key={name}
                label={t(name)}
                active={name === view}
                onPress={() => useView.setState(name)}
              />
            ))}
          </ChipStrip>
          <PagedList
            list={{ ...inbox, rows: entries }}
            scope={view}
            keyOf={keyOf}
            getItemType={typeOf}
            renderRow={renderEntry}
            empty={{ icon: CheckCheck, hue: 'open', title: t('caughtUp'), detail: t(`${view}Empty`) }}
          />
          {menuRow && <RowMenu row={menuRow} onClose={() => setMenuRow(null)} />}
        </Screen>
      }
      detail={opened && renderDetail(opened, setOpened)}
      hint={<EmptyState title={t('paneHint')} />}
      onCloseDetail={() => setOpened(null)}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.sm, paddingHorizontal: 9 } });
