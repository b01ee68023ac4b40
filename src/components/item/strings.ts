import { defineStrings } from '@/locales/defineStrings';

export const t = defineStrings('itemControls', {
  labels: 'Labels',
  noLabels: 'This repository has no labels',
  organisationLabel: 'From the organisation',
  assignees: 'Assignees',
  noAssignees: 'Nobody can be assigned',
  you: 'You',
  milestone: 'Milestone',
  noMilestone: 'No milestone',
  repository: 'Repository',
  noRepositories: 'No repositories yet',
  closed: 'Closed #{{number}}',
  reopened: 'Reopened #{{number}}',
  labelled: 'Added {{names}} to #{{number}}',
  unlabelled: 'Removed {{names}} from #{{number}}',
  assigned: 'Assigned #{{number}} to {{names}}',
  unassigned: 'Unassigned {{names}} from #{{number}}',
  milestoneSet: 'Moved #{{number}} to {{names}}',
  milestoneCleared: 'Removed #{{number}} from its milestone',
  renamed: 'Renamed #{{number}}',
  notChanged: 'Could not change #{{number}}',
});
