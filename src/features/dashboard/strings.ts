import { defineStrings } from '@/locales/defineStrings';

export const t = defineStrings('dashboard', {
  title: 'Dashboard',
  newIssue: 'New issue',
  editAddress: 'Edit address',
  repositories: 'My repositories',
  pulls: 'Open pull requests',
  issues: 'Open issues',
  inbox: 'Unread inbox',
  activity: 'Latest activity',
  noActivity: 'No activity yet',
  noActivityDetail: 'What you do, and what happens in repositories you watch, shows here.',
});

/** What an actor did, by the forge's name for it. */
export const actions = {
  create_repo: 'created the repository',
  rename_repo: 'renamed the repository',
  transfer_repo: 'transferred the repository',
  star_repo: 'starred the repository',
  watch_repo: 'started watching the repository',
  commit_repo: 'created branch {{ref}}',
  push_tag: 'pushed tag {{ref}}',
  delete_tag: 'deleted tag {{ref}}',
  delete_branch: 'deleted branch {{ref}}',
  mirror_sync_push: 'synced {{ref}} from the mirror',
  mirror_sync_create: 'synced the new {{ref}} from the mirror',
  mirror_sync_delete: 'removed {{ref}} with the mirror',
  publish_release: 'released {{ref}}',
  create_issue: 'opened issue #{{number}}',
  comment_issue: 'commented on issue #{{number}}',
  close_issue: 'closed issue #{{number}}',
  reopen_issue: 'reopened issue #{{number}}',
  create_pull_request: 'opened pull request #{{number}}',
  comment_pull: 'commented on pull request #{{number}}',
  close_pull_request: 'closed pull request #{{number}}',
  reopen_pull_request: 'reopened pull request #{{number}}',
  merge_pull_request: 'merged pull request #{{number}}',
  auto_merge_pull_request: 'merged pull request #{{number}}',
  approve_pull_request: 'approved pull request #{{number}}',
  reject_pull_request: 'requested changes on pull request #{{number}}',
  pull_review_dismissed: 'dismissed a review on pull request #{{number}}',
  pull_request_ready_for_review: 'marked pull request #{{number}} ready for review',
};

export const actionText = defineStrings('activity', {
  ...actions,
  pushed_one: 'pushed a commit to {{ref}}',
  pushed_other: 'pushed {{count}} commits to {{ref}}',
  unknown: 'made a change',
});
