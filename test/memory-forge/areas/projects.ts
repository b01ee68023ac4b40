import { needPush } from '../access';
import { byId, hasState, pageOf, required, type Routes } from '../call';
import { pageUrl } from '../wire';

// Gitea 28's routes, as its source describes them. The Gitea that the contract tests run has none.
export const projectRoutes: Routes = {
  'GET R/projects': (call) =>
    pageOf(
      call,
      call.repo.projects.filter((project) => hasState(call, project)),
    ),
  'GET R/projects/:id': ({ repo, params }) => byId(repo.projects, params.id),

  'POST R/projects': (call) => {
    needPush(call);
    const { store, repo, body, me } = call;
    const id = store.nextId();
    const project = {
      id,
      title: required(body.title, 'Title'),
      description: body.description ?? '',
      state: 'open',
      creator: me,
      num_open_issues: 0,
      num_closed_issues: 0,
      created_at: store.now(),
      html_url: `${pageUrl(store, repo)}/projects/${id}`,
    };
    repo.projects.unshift(project);
    return project;
  },
};
