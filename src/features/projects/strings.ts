import { MAX_PROJECT_TITLE_LENGTH } from '@/domain/project';
import { defineStrings } from '@/locales/defineStrings';

export const t = defineStrings('projects', {
  none: 'No projects yet',
  noneDetail: 'A project is a board for planning issues. Add one with the plus above.',
  closed: 'Closed',
  webOnly: 'This server offers projects only on the web',
  openProjects: 'Open projects in browser',
  openNewProject: 'Create a project in browser',
  newProject: 'New project',
  title: 'Title',
  description: 'Description',
  create: 'Create',
  titleMissing: 'Enter a title',
  titleTooLong: `Use at most ${MAX_PROJECT_TITLE_LENGTH} characters`,
});
