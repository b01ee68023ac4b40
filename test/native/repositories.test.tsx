import {
  findButton,
  findText,
  fireEvent,
  openSignedIn,
  press,
  screen,
  typeInto,
  withStandIn,
} from './support';

const standIn = withStandIn({ projects: true });

const openSection = async (name: string) => fireEvent.press(await screen.findByRole('tab', { name }));

test('creates a repository and stars it', async () => {
  const app = await openSignedIn(standIn, '/repos');
  await press('New repository');
  await typeInto('Name', 'notes');
  await press('Create');
  await press('Star');
  await findText('1 star');
  expect(app.getPathname()).toBe('/repos/alice/notes');
});

test('edits a file through a conflict, keeping its line endings', async () => {
  const { alice, bob, repo } = standIn;
  await repo.commit({ 'docs/50%25.txt': '\uFEFFone\r\n' });
  await openSignedIn(standIn, repo.path);
  await openSection('Files');
  await press(/^docs/);
  await press(/^50%25\.txt/);
  await press('Edit');
  await typeInto('File content', 'one\nдва\n');
  await typeInto('Commit message', 'Count on');
  await repo.as(bob).commit({ 'docs/50%25.txt': '\uFEFFuno\r\n' });
  await press('Save');
  await findText('File changed on server');
  await press('Reload');
  await press('Restore my text');
  await press('Save');
  await findButton('Edit');

  const { content } = await alice.get(`${repo.path}/contents/docs/50%2525.txt`);
  expect(Buffer.from(content, 'base64').toString()).toBe('\uFEFFone\r\nдва\r\n');
});

test('creates a project where the server has the API', async () => {
  await openSignedIn(standIn, standIn.repo.path);
  await openSection('Projects');
  await press('New project');
  await typeInto('Title', 'Spring');
  await press('Create');
  await findButton('Spring');
  expect(await standIn.alice.get(`${standIn.repo.path}/projects`)).toMatchObject([{ title: 'Spring' }]);
});
