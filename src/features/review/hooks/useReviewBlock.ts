import { useQuery } from '@tanstack/react-query';
import { failureText } from '@/locales/failures';
import { rightsText } from '@/locales/rights';
import { repositoryQuery } from '@/queries/repository';
import { useWriteBlock } from '@/queries/useAccount';

/** Why one cannot write to the repository's pull requests just now. A draft needs no connection. */
export function useReviewBlock(repo: string, purpose: 'draft' | 'send'): string | undefined {
  const blockedBy = useWriteBlock('repository');
  const archived = useQuery({ ...repositoryQuery(repo), enabled: false }).data?.archived;
  if (archived) return rightsText('archived');
  return purpose === 'draft' && blockedBy === failureText('needsConnection') ? undefined : blockedBy;
}
