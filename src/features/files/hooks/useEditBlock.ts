import type { FilePlace } from '@/domain/file';
import { branchQuery } from '@/queries/files';
import { useRepository } from '@/queries/repository';
import { useForgeQuery } from '@/queries/useForgeQuery';
import { usePushBlock } from '@/queries/usePushBlock';
import { t } from '../strings';

/** Whether files can be changed at a place, as props for the control that would. */
export function useEditBlock({ repo, ref }: FilePlace) {
  const pushBlock = usePushBlock(useRepository(repo).data);
  const branch = useForgeQuery(branchQuery(repo, ref));
  return {
    blockedBy: pushBlock ?? (branch.data === null ? t('notOnBranch') : undefined),
    disabled: branch.isLoading,
  };
}
