import BookOpen from 'lucide-react-native/icons/book-open';
import { useCallback, useEffect } from 'react';
import { Card, Icon, ListGap, openTarget, PagedList, Text } from '@/components';
import type { WikiEntry } from '@/domain/wiki';
import { relativeTime } from '@/locales/time';
import { usePagedQuery } from '@/queries/usePagedQuery';
import { wikiList } from '@/queries/wiki';
import { t } from '../strings';

export function WikiList({ repo }: { repo: string }) {
  const spec = wikiList(repo);
  const list = usePagedQuery(spec);
  // A wiki's other files count towards its pages, so the first rows may be further on.
  const mustReadOn = list.rows.length === 0 && list.hasMore && !list.error;
  useEffect(() => {
    if (mustReadOn && !list.loadingMore) list.loadMore();
  });
  const renderRow = useCallback(
    ({ id, title, updatedAt }: WikiEntry) => (
      <Card
        leading={<Icon glyph={BookOpen} ink="muted" />}
        onPress={() => openTarget({ type: 'wiki', repo, page: id })}
      >
        <Text variant="title">{title}</Text>
        <Text variant="caption" ink="muted">
          {t('updated', { when: relativeTime(updatedAt) })}
        </Text>
      </Card>
    ),
    [repo],
  );
  return (
    <PagedList
      list={{ ...list, loading: list.loading || mustReadOn, loadingMore: list.loadingMore && !mustReadOn }}
      keyOf={spec.keyOf}
      renderRow={renderRow}
      header={<ListGap />}
      empty={{ icon: BookOpen, title: t('none'), detail: t('noneDetail') }}
    />
  );
}
