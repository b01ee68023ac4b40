import { branchesQuery } from '@/queries/files';
import { useForgeQuery } from '@/queries/useForgeQuery';
import { Picker } from './Picker';
import { t } from './strings';

interface Props {
  repo: string;
  open: boolean;
  chosen: string;
  onPick: (branch: string) => void;
  onClose: () => void;
}

export function BranchPicker({ repo, chosen, ...picker }: Props) {
  const {
    data = [],
    error,
    isPending,
    refetch,
  } = useForgeQuery({ ...branchesQuery(repo), enabled: picker.open });
  return (
    <Picker
      {...picker}
      title={t('branch')}
      chosen={[chosen]}
      options={data.map((branch) => ({
        value: branch.name,
        label: branch.name,
        detail: branch.protected ? t('protectedBranch') : undefined,
      }))}
      loading={isPending}
      error={error}
      onRetry={() => void refetch()}
    />
  );
}
