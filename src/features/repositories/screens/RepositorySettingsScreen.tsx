import Lock from 'lucide-react-native/icons/lock';
import { EmptyState, Loaded, openInBrowserAction, Screen } from '@/components';
import { webPathTo } from '@/domain/target';
import { useRepository } from '@/queries/repository';
import { SettingsForm } from '../components/SettingsForm';
import { t } from '../strings';

export function RepositorySettingsScreen({ repo }: { repo: string }) {
  const query = useRepository(repo);
  const onForge = openInBrowserAction(`${webPathTo({ type: 'repository', repo })}/settings`);
  return (
    <Screen title={t('settings')} subtitle={repo} actions={[onForge]}>
      <Loaded query={query}>
        {(repository) =>
          repository.isAdmin ? (
            <SettingsForm repo={repo} repository={repository} />
          ) : (
            <EmptyState icon={Lock} title={t('adminsOnly')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
