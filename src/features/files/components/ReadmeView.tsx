import BookOpen from 'lucide-react-native/icons/book-open';
import { EmptyBody, Loaded } from '@/components';
import { HtmlFrame, MarkdownView } from '@/components/frame';
import { isMarkdown } from '@/domain/file';
import { html } from '@/markup/html';
import { readmeQuery } from '@/queries/files';
import { useForgeQuery } from '@/queries/useForgeQuery';
import { t } from '../strings';
import { FileBody } from './FileBody';

const plainCss = 'pre{font-size:.8125rem;white-space:pre-wrap}';

export function ReadmeView({ repo }: { repo: string }) {
  const query = useForgeQuery(readmeQuery(repo));
  const frame = { title: t('readme'), onRefresh: query.refetch };
  return (
    <Loaded query={query}>
      {(readme) => {
        if (!readme) {
          return (
            <EmptyBody
              icon={BookOpen}
              title={t('noReadme')}
              detail={t('noReadmeDetail')}
              onRefresh={query.refetch}
            />
          );
        }
        const { path, sha, content } = readme;
        const text = 'text' in content ? content.text : '';
        if (!text) return <FileBody place={{ repo, path }} file={readme} onRefresh={query.refetch} />;
        if (isMarkdown(path))
          return <MarkdownView {...frame} text={text} context={{ mode: 'file', repo, path }} />;
        const block = { key: 'text', version: sha, html: () => html`<pre>${text}</pre>` };
        return <HtmlFrame {...frame} blocks={[block]} css={plainCss} />;
      }}
    </Loaded>
  );
}
