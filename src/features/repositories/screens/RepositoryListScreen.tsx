import { router } from 'expo-router';
import BookMarked from 'lucide-react-native/icons/book-marked';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipStrip, PagedList, Screen, SearchBar } from '@/components';
import { useSettled } from '@/components/item';
import { matchesSearch, type Repository } from '@/domain/repository';
import { repositoryList } from '@/queries/repository';
import { useIsOffline, useWriteBlock } from '@/queries/useAccount';
import { usePagedQuery } from '@/queries/usePagedQuery';
import { space } from '@/styles';
import { RepositoryRow } from '../components/RepositoryRow';
import { t } from '../strings';

const FILTERS = ['mine', 'starred'] as const;
type Filter = (typeof FILTERS)[number];

const renderRow = (repository: Repository) => <RepositoryRow repository={repository} />;

/** The saved list answers a search at once. The forge is asked only when it has more than that. */
function useRepositories(filter: Filter, text: string) {
  const all = usePagedQuery(repositoryList(filter));
  const asked = useSettled(text);
  const offline = useIsOffline();
  const enabled = asked !== '' && all.hasMore && !offline;
  const found = usePagedQuery({ ...repositoryList(filter, asked), enabled });
  if (text === '') return all;
  if (enabled && !found.loading) return found;
  const rows = all.rows.filter((repository) => matchesSearch(repository, text));
  return { rows, loading: all.loading || (all.hasMore && !offline), error: all.error, refresh: all.refresh };
}

export function RepositoryListScreen() {
  const [filter, setFilter] = useState<Filter>('mine');
  const [typed, setTyped] = useState('');
  const text = typed.trim();
  const list = useRepositories(filter, text);
  const create = {
    blockedBy: useWriteBlock('user', 'repository'),
    onPress: () => router.push('/new-repository'),
  };
  const empty = {
    mine: { icon: BookMarked, title: t('none'), action: { ...create, label: t('create') } },
    starred: { icon: Star, title: t('noneStarred'), detail: t('noneStarredDetail') },
  };

  return (
    <Screen
      title={t('repositories')}
      actions={[{ ...create, icon: Plus, label: t('newRepository') }]}
      onRefresh={list.refresh}
    >
      <View style={styles.search}>
        <SearchBar value={typed} onChange={setTyped} />
      </View>
      <ChipStrip>
        {FILTERS.map((name) => (
          <Chip key={name} label={t(name)} active={name === filter} onPress={() => setFilter(name)} />
        ))}
      </ChipStrip>
      <PagedList
        list={list}
        scope={`${filter}:${text}`}
        keyOf={(repository) => repository.id}
        renderRow={renderRow}
        empty={text ? { icon: SearchX, title: t('noMatches') } : empty[filter]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.gutter } });
