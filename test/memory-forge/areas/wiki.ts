import { needPush } from '../access';
import { type Call, found, pageOf, refuse, type Routes } from '../call';
import { hash } from '../git';
import { pageUrl } from '../wire';

/** Spaces become dashes, unless the title has a dash of its own: then it is escaped and marked with ".-". */
function subUrlOf(title: string) {
  const escaped = encodeURIComponent(title);
  return title.includes('-') ? `${escaped.replaceAll('%20', '+')}.-` : escaped.replaceAll('%20', '-');
}

function pageFrom({ store, repo, me, body }: Call, title: string, commit_count: number) {
  const author = { name: me.full_name || me.login, email: me.email, date: store.now() };
  return {
    title,
    commit_count,
    sub_url: subUrlOf(title),
    html_url: `${pageUrl(store, repo)}/wiki/${subUrlOf(title)}`,
    content_base64: body.content_base64 ?? '',
    last_commit: {
      sha: hash(`wiki ${store.nextId()}`),
      author,
      commiter: author,
      message: body.message ?? '',
    },
  };
}

const pagesOf = ({ repo }: Call) => found(repo.settings.has_wiki && repo.wiki.length > 0 ? repo.wiki : null);

const pageNamed = (call: Call) => found(pagesOf(call).find((page) => page.sub_url === call.params.raw));

export const wikiRoutes: Routes = {
  'GET R/wiki/pages': (call) => {
    const pages = [...pagesOf(call)].sort((a, b) => (a.sub_url < b.sub_url ? -1 : 1));
    // The page cap does not apply here.
    const uncapped = { ...call, store: { ...call.store, options: { pageCap: Infinity } } };
    return pageOf(
      uncapped,
      pages,
      ({ content_base64: _content, commit_count: _count, ...summary }) => summary,
    );
  },
  'GET R/wiki/page/:raw': pageNamed,

  'POST R/wiki/new': (call) => {
    needPush(call);
    const title = call.body.title?.trim() ?? '';
    if (['', '_pages', '_new', '_edit', 'raw'].includes(title))
      refuse(400, `wiki title is reserved: ${title}`);
    if (call.repo.wiki.some((page) => page.title === title))
      refuse(400, `wiki page already exists [title: ${title}]`);
    const page = pageFrom(call, title, 1);
    call.repo.wiki.push(page);
    return page;
  },

  'PATCH R/wiki/page/:raw': (call) => {
    needPush(call);
    const page = pageNamed(call);
    return Object.assign(page, pageFrom(call, call.body.title || 'unnamed', page.commit_count + 1));
  },
};
