import { Loaded, openInBrowserAction, Screen } from '@/components';
import { MarkdownView } from '@/components/frame';
import { webPathTo } from '@/domain/target';
import { useForgeQuery } from '@/queries/useForgeQuery';
import { wikiPageQuery } from '@/queries/wiki';
import { t } from '../strings';

export function WikiPageScreen({ repo, page }: { repo: string; page: string }) {
  const query = useForgeQuery(wikiPageQuery(repo, page));
  return (
    <Screen
      showsItem
      fullWidth
      title={query.data?.title ?? t('wiki')}
      subtitle={repo}
      actions={[openInBrowserAction(webPathTo({ type: 'wiki', repo, page }))]}
      onRefresh={query.refetch}
    >
      <Loaded query={query}>
        {({ title, text }) => (
          <MarkdownView
            title={title}
            text={text}
            context={{ mode: 'wiki', repo }}
            onRefresh={query.refetch}
          />
        )}
      </Loaded>
    </Screen>
  );
}
