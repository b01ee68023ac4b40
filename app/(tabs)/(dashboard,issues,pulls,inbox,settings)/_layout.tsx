export { TabStack as default } from '@/shell';

// Each tab's first screen, which lies beneath whatever a link opens.
export const unstable_settings = {
  dashboard: { anchor: 'index' },
  issues: { anchor: 'issues' },
  pulls: { anchor: 'pulls' },
  inbox: { anchor: 'inbox' },
  settings: { anchor: 'settings' },
};
