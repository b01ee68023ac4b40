import { needPush } from '../access';
import { type Call, found, hasState, pageOf, Reply, required, type Routes, userNamed } from '../call';
import { addToTimeline } from '../events';
import type { Issue, Wire } from '../records';

function addLabel({ store, body }: Call, labels: Wire[]) {
  const { name, color, description = '', exclusive = false, is_archived = false } = body;
  const label = {
    id: store.nextId(),
    name,
    color: color.replace('#', ''),
    description,
    exclusive,
    is_archived,
  };
  labels.push(label);
  labels.sort((a, b) => a.name.localeCompare(b.name));
  return label;
}

const orgLabels = ({ store, params }: Call) =>
  found(store.orgs.get(found(userNamed(store, params.org)))).labels;

/** The repository's and its organisation's labels that the request names, by id or by name. */
export function labelsNamed({ store, repo, body }: Call) {
  const all = [...repo.labels, ...(store.orgs.get(repo.owner)?.labels ?? [])];
  return (body.labels ?? []).flatMap((key: unknown) =>
    all.filter(({ id, name }) => key === id || key === name),
  );
}

export function setLabels(call: Call, issue: Issue, wanted: Wire[]) {
  for (const label of new Set([...issue.labels, ...wanted])) {
    if (issue.labels.includes(label) === wanted.includes(label)) continue;
    addToTimeline(call, issue, 'label', { label, body: wanted.includes(label) ? '1' : '' });
  }
  issue.labels = [...new Set(wanted)].sort((a, b) => a.name.localeCompare(b.name));
}

/** Of exclusive labels in one scope, such as priority/high and priority/low, the last stays. */
function relabel(call: Call, wanted: Wire[]) {
  needPush(call);
  const scopeOf = (label: Wire) => (label.exclusive && label.name.match(/^(.+)\/[^/]+$/)?.[1]) || label;
  setLabels(call, call.issue, [...new Map(wanted.map((label) => [scopeOf(label), label])).values()]);
  return new Reply(200, call.issue.labels);
}

export const labelRoutes: Routes = {
  'GET R/labels': (call) => pageOf(call, call.repo.labels),
  'POST R/labels': (call) => {
    needPush(call);
    return addLabel(call, call.repo.labels);
  },
  'GET /orgs/:org/labels': (call) => pageOf(call, orgLabels(call)),
  'POST /orgs/:org/labels': (call) => addLabel(call, orgLabels(call)),

  'GET R/issues/:number/labels': ({ issue }) => issue.labels,
  'PUT R/issues/:number/labels': (call) => relabel(call, labelsNamed(call)),
  'POST R/issues/:number/labels': (call) => relabel(call, [...call.issue.labels, ...labelsNamed(call)]),
  'DELETE R/issues/:number/labels/:id': (call) => {
    relabel(
      call,
      call.issue.labels.filter(({ id }) => id !== Number(call.params.id)),
    );
  },

  'GET R/milestones': (call) =>
    pageOf(
      call,
      call.repo.milestones.filter((row) => hasState(call, row)),
    ),
  'POST R/milestones': (call) => {
    needPush(call);
    const { title, description = '', state = 'open', due_on = null } = call.body;
    const milestone = {
      id: call.store.nextId(),
      title: required(title, 'Title'),
      description,
      state,
      due_on,
    };
    call.repo.milestones.push(milestone);
    return milestone;
  },
};
