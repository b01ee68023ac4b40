import { impactAsync } from 'expo-haptics';
import SearchX from 'lucide-react-native/icons/search-x';
import {
  useCallback,
  useDeferredValue,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type ReactNode,
  type Ref,
} from 'react';
import { Keyboard, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { PagedList, ScreenFooter, SearchBar, Segmented } from '@/components';
import { itemKey, type Item, type ItemKind, type ItemRef } from '@/domain/item';
import { itemList, nextRowsOf } from '@/queries/itemLists';
import { useMe, useWriteBlock } from '@/queries/useAccount';
import { setTrail } from '@/stores/trail';
import { space } from '@/styles';

import { useListChoices } from '../choices';
import { useBulkEdit } from '../hooks/useBulkEdit';
import { useItemRows } from '../hooks/useItemRows';
import { useReadAhead } from '../hooks/useReadAhead';
import { useRefusal } from '../hooks/useRefusal';
import { useSelection } from '../hooks/useSelection';
import { t } from '../strings';
import { BulkReport } from './BulkReport';
import { FilterChips } from './FilterChips';
import { ItemRow } from './ItemRow';
import { ListSummary } from './ListSummary';
import { SelectionBar } from './SelectionBar';

export interface ItemListHandle {
  refresh(): Promise<void>;
}

interface Props {
  ref?: Ref<ItemListHandle>;
  kind: ItemKind;
  repo?: string;
  /** The item in the pane beside the list. */
  opened?: ItemRef | null;
  onOpen: (item: Item) => void;
  /** A button beside the search bar. */
  action?: ReactNode;
}

const CONTROLS_HEIGHT = 260;
const SHORTEST_ROW = 74;

const keyOf = (item: Item) => item.id;
const states = (['open', 'closed'] as const).map((value) => ({ value, label: t(value) }));
const foundWords = { asking: 'searching', forge: 'found', saved: 'foundSaved' } as const;

export function ItemList({ ref, kind, repo, opened, onOpen, action }: Props) {
  const me = useMe();
  const blockedBy = useWriteBlock('issue');
  const { filters, typed, setTyped } = useListChoices(kind, repo);
  const { filter } = filters;
  const text = typed.trim();
  const { list, found, scope } = useItemRows(filter, text);
  const { ids, ...selection } = useSelection(scope);
  const bulk = useBulkEdit();
  const refusal = useRefusal();
  useReadAhead(filter, list.rows);
  useImperativeHandle(ref, () => ({ refresh: list.refresh }));

  function open(item: Item) {
    Keyboard.dismiss();
    const spec = itemList(text ? { ...filter, text } : filter);
    setTrail(list.rows, list.hasMore ? () => nextRowsOf(spec) : undefined);
    onOpen(item);
  }

  // Rows get handlers that never change, so that a row draws again only when its own item does.
  const handlers = useRef({ press: open, toggle: selection.toggle });
  useLayoutEffect(() => {
    handlers.current = { press: ids ? selection.toggle : open, toggle: selection.toggle };
  });
  const press = useCallback((item: Item) => handlers.current.press(item), []);
  const longPress = useCallback((item: Item) => {
    if (Platform.OS !== 'web') void impactAsync();
    handlers.current.toggle(item);
  }, []);

  const openedKey = opened && itemKey(opened);
  const showsRepo = !repo || Boolean(found?.isLookup);
  const { height } = useWindowDimensions();
  const isNewScope = useDeferredValue(scope) !== scope;
  const drawnFirst = isNewScope ? (height - CONTROLS_HEIGHT) / SHORTEST_ROW : Infinity;
  const renderRow = useCallback(
    (item: Item, index: number) => (
      <ItemRow
        item={item}
        me={me}
        showsRepo={showsRepo}
        showsState={item.state !== filter.state}
        selecting={ids !== null}
        marked={ids ? ids.has(item.id) : itemKey(item) === openedKey}
        stateBlockedBy={blockedBy ?? refusal('state', item)}
        assignBlockedBy={blockedBy ?? refusal('triage', item)}
        canWait={index >= drawnFirst}
        onPress={press}
        onLongPress={longPress}
      />
    ),
    [blockedBy, drawnFirst, filter.state, ids, longPress, me, openedKey, press, refusal, showsRepo],
  );

  function empty() {
    const title = t('nothing');
    if (found?.reach === 'saved') return { title, icon: SearchX, detail: t('nothingSaved') };
    if (filters.isNarrowed && !found?.isLookup) {
      const showAll = { label: t('clearFilters'), kind: 'secondary', onPress: filters.clear } as const;
      return { title, detail: t('nothingFiltered'), action: showAll };
    }
    return found ? { title, icon: SearchX, detail: t('nothingFound') } : { title };
  }

  const words = found ? foundWords[found.reach] : (`${kind}-${filter.state}` as const);
  const [only, second] = list.rows;
  return (
    <View style={styles.fill}>
      <View style={styles.controls}>
        <View style={styles.search}>
          <SearchBar
            value={typed}
            onChange={setTyped}
            onSubmit={() => found?.isLookup && only && !second && open(only)}
          />
        </View>
        <View style={styles.states}>
          <Segmented
            label={t('state')}
            options={states}
            value={filter.state}
            onChange={(state) => filters.choose({ state })}
          />
        </View>
        {action}
      </View>
      <FilterChips filters={filters} />
      <PagedList
        list={list}
        keyOf={keyOf}
        renderRow={renderRow}
        scope={scope}
        empty={empty()}
        header={
          only && (
            <ListSummary
              text={list.total === null ? '' : t(words, { count: list.total })}
              onSelect={ids ? undefined : () => selection.select([])}
            />
          )
        }
      />
      {(ids || bulk.progress || bulk.failed.length > 0) && (
        <ScreenFooter>
          {ids ? (
            <SelectionBar
              items={list.rows.filter(({ id }) => ids.has(id))}
              state={filter.state}
              blockedBy={blockedBy}
              refusal={refusal}
              onEdit={bulk.run}
              onSelectAll={() => selection.select(list.rows)}
              onStop={selection.stop}
            />
          ) : (
            <BulkReport bulk={bulk} />
          )}
        </ScreenFooter>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gutter, paddingHorizontal: space.gutter },
  search: { flexGrow: 100, flexBasis: 140 },
  states: { flexGrow: 1 },
});
