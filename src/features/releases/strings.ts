import { defineStrings } from '@/locales/defineStrings';

export const t = defineStrings('releases', {
  releases: 'Releases',
  none: 'No releases yet',
  noneDetail: 'Releases published on the forge show here, with their notes.',
  draft: 'Draft',
  prerelease: 'Pre-release',
});
