export const APPEARANCES = ['light', 'dark', 'system'] as const;
export const POLL_INTERVALS = [15, 30, 60] as const;

export interface Preferences {
  appearance: (typeof APPEARANCES)[number];
  notifyPR: boolean;
  notifyIssue: boolean;
  notifyRelease: boolean;
  notifyOther: boolean;
  pollMinutes: (typeof POLL_INTERVALS)[number];
}

export const defaultPreferences: Preferences = {
  appearance: 'system',
  notifyPR: true,
  notifyIssue: true,
  notifyRelease: true,
  notifyOther: true,
  pollMinutes: 15,
};
