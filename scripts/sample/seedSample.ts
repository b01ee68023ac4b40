import { eventually } from '../../test/forge/client';
import type { Forge } from '../../test/forge/forge';
import { type Account, createAccount, type Repo, toBase64 } from '../../test/forge/seed';
import { clampChange, gardenFiles, infrastructureFiles, pinChange, rainChange } from './files';
import { type Person, sampleIssues } from './issues';

type People = Record<Person, Account>;

const labelColors = {
  bug: '#d73a4a',
  enhancement: '#a2eeef',
  documentation: '#0075ca',
  question: '#d876e3',
  'good first issue': '#7057ff',
  'priority/high': '#e8590c',
  'priority/low': '#c2e0c6',
};

async function addIssues(repo: Repo, people: People) {
  for (const person of [people.bob, people.carol, people.dave]) await repo.addCollaborator(person);
  const labelIds: Record<string, number> = {};
  for (const [name, color] of Object.entries(labelColors)) {
    labelIds[name] = (await repo.createLabel(name, color, { exclusive: name.includes('/') })).id;
  }
  const spring = await people.alice.post(`${repo.path}/milestones`, { title: 'Spring' });

  for (const { by, title, body, labels = [], assign, milestone, closed, replies = [] } of sampleIssues[
    repo.name
  ]) {
    const { number } = await repo.as(people[by]).createIssue(title, {
      body,
      closed,
      labels: labels.map((name) => labelIds[name]),
      assignees: assign && [assign],
      milestone: milestone && spring.id,
    });
    for (const [person, text] of replies) await repo.as(people[person]).comment(number, text);
  }
}

async function addGardenPulls(garden: Repo, { alice, bob, carol, dave }: People) {
  const check = (pull: { head: { sha: string } }, context: string, state: string, description: string) =>
    alice.post(`${garden.path}/statuses/${pull.head.sha}`, { context, state, description });
  const pathOf = (pull: { number: number }) => `${garden.path}/pulls/${pull.number}`;

  const lettuce = `${gardenFiles['garden.toml']}\n[[beds]]\nname = "Lettuce"\nthreshold = 55\nminutes = 4\n`;
  const merged = await garden
    .as(carol)
    .createPull('Add the lettuce bed', { 'garden.toml': lettuce }, { head: 'lettuce' });
  // Gitea refuses a merge until it has checked the branch for conflicts.
  await eventually(
    async () => (await alice.request('POST', `${pathOf(merged)}/merge`, { Do: 'merge' })).status === 200,
  );

  const frost = { 'garden/frost.py': 'def should_drain(celsius):\n    return celsius < 2\n' };
  const draft = await garden.createPull('WIP: Drain the pump before frost', frost, {
    head: 'frost',
    body: 'A start on #10.',
  });
  await check(draft, 'tests', 'failure', '1 of 24 failed');

  const clamp = await garden
    .as(dave)
    .createPull('Keep moisture between 0 and 100', clampChange, { head: 'clamp', body: 'Fixes #6.' });
  await check(clamp, 'tests', 'success', '24 passed');
  await bob.post(`${pathOf(clamp)}/reviews`, { event: 'APPROVED', body: 'Sensor 2 reads 100 now.' });

  const rain = await garden.as(bob).createPull('Skip watering when rain is due', rainChange, {
    head: 'rain',
    body: 'Closes #5.\n\n- [x] Sum the next 12 hours\n- [x] Try it on last week\n- [ ] Make the limit a setting',
    reviewers: [alice.login],
  });
  await check(rain, 'tests', 'success', '26 passed');
  await check(rain, 'lint', 'success', 'No findings');
  await carol.post(`${pathOf(rain)}/reviews`, {
    event: 'REQUEST_CHANGES',
    body: 'Good outdoors, but it never rains in the greenhouse.',
    comments: [{ path: 'garden/weather.py', new_position: 1, body: 'Could each bed set this?' }],
  });
}

/** Fills an empty forge through its API, and returns the account to sign in with. */
export async function seedSample(forge: Forge) {
  const people = {} as People;
  for (const login of ['alice', 'bob', 'carol', 'dave'] as const)
    people[login] = await createAccount(forge, login);
  const { alice, bob } = people;

  await alice.post('/orgs', { username: 'homelab' });
  const recipes = await alice.createRepo('recipes', { description: 'The family cookbook', private: false });
  const dotfiles = await alice.createRepo('dotfiles', {
    description: 'Shell and editor settings',
    private: false,
  });
  const lab = await alice.createRepo('infrastructure', {
    description: 'The rack under the stairs',
    org: 'homelab',
  });
  const garden = await alice.createRepo('garden', { description: 'Waters the beds when the soil is dry' });
  await lab.commit(infrastructureFiles, { message: 'Describe the services' });
  await garden.commit(gardenFiles, { message: 'Water the driest bed each morning' });

  for (const repo of [recipes, dotfiles, lab, garden]) await addIssues(repo, people);
  await lab.as(bob).createPull('Pin the database and the proxy', pinChange, {
    head: 'pin',
    body: 'For #7.',
    reviewers: [alice.login],
  });
  await addGardenPulls(garden, people);

  await alice.put(`/user/starred/${lab.fullName}`);
  await alice.post(`${garden.path}/wiki/new`, {
    title: 'Home',
    content_base64: toBase64(
      '# Before winter\n\n1. Drain the pump.\n2. Bring the sensors in.\n3. Leave the valves **open**.\n',
    ),
  });
  await bob.post(`${garden.path}/releases`, {
    tag_name: 'v1.2.0',
    target_commitish: 'main',
    name: 'Lettuce season',
    body: '- Sensors are read every ten minutes (#1)\n- The schedule survives a clock change (#2)',
  });

  // Alice has already read all but the newest dozen. Gitea's queue is in order, so the last event comes last.
  await eventually(async () =>
    (await alice.get('/notifications')).some(
      ({ subject }) => subject.type === 'Pull' && subject.title.startsWith('Skip'),
    ),
  );
  const threads = (await alice.get('/notifications?limit=50')).sort((a, b) => b.id - a.id);
  for (const { id } of threads.slice(12)) await alice.patch(`/notifications/threads/${id}`);
  return alice;
}
