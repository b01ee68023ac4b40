import { pushObstacle, type Repository } from '@/domain/repository';
import type { Scope } from '@/domain/scopes';
import { rightsText } from '@/locales/rights';

import { useWriteBlock } from './useAccount';

/** `useWriteBlock` for a control that also needs the right to push to a repository. */
export function usePushBlock(repository: Repository | undefined, scope: Scope = 'repository') {
  const obstacle = repository && pushObstacle(repository);
  return useWriteBlock(scope) ?? (obstacle && rightsText(obstacle));
}
