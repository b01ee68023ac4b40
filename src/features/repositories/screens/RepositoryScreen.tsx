import { router, type Href } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { ErrorState, openInBrowserAction, Screen, SectionTabs, type IconAction } from '@/components';
import { isFailure } from '@/domain/failure';
import { absenceOf, SECTIONS, type Section } from '@/domain/repository';
import { routeTo, splitRepo, webPathTo } from '@/domain/target';
import { refreshRepository, useRepository } from '@/queries/repository';
import { AbsentSection } from '../components/AbsentSection';
import { RepositorySummary } from '../components/RepositorySummary';
import { t } from '../strings';

/** What each tab shows, and what "+" does on it. */
export type SectionContents = Record<Section, { body: ReactNode; add?: Omit<IconAction, 'icon'> }>;

interface Props {
  repo: string;
  section: Section;
  onSection: (section: Section) => void;
  contents: SectionContents;
}

const webSuffixes: Record<Section, string> = {
  readme: '',
  files: '',
  commits: '/commits/HEAD',
  releases: '/releases',
  issues: '/issues',
  pulls: '/pulls',
  wiki: '/wiki',
  projects: '/projects',
};

export function RepositoryScreen({ repo, section, onSection, contents }: Props) {
  const { data: repository, error } = useRepository(repo);
  const [owner, name] = splitRepo(repository?.fullName ?? repo);
  const target = { type: 'repository', repo } as const;
  const absence = repository && absenceOf(repository, section);
  const failed = error && (!repository || isFailure(error, 'notFound'));
  const { body, add } = contents[section];
  const refresh = () => refreshRepository(repo);

  const actions: IconAction[] = [
    openInBrowserAction(webPathTo(target) + (absence ? '' : webSuffixes[section])),
  ];
  if (repository?.isAdmin && !failed) {
    const onPress = () => router.push(`${routeTo(target)}/settings` as Href);
    actions.unshift({ icon: Settings, label: t('settings'), onPress });
  }
  if (add && repository && !failed && (!absence || section === 'files'))
    actions.unshift({ ...add, icon: Plus });

  return (
    <Screen title={name} subtitle={owner} actions={actions} onRefresh={refresh}>
      {failed ? (
        <ErrorState error={error} onRetry={refresh} />
      ) : (
        <>
          <RepositorySummary repo={repo} repository={repository} />
          <SectionTabs
            label={t('sections')}
            options={SECTIONS.map((value) => ({ value, label: t(value) }))}
            value={section}
            onChange={onSection}
          />
          {absence ? <AbsentSection absence={absence} onRefresh={refresh} /> : body}
        </>
      )}
    </Screen>
  );
}
