import { useQuery } from '@tanstack/react-query';
import { Avatar, Picker, showFailure } from '@/components';
import type { ItemRef } from '@/domain/item';
import { standings } from '@/domain/review';
import { possibleReviewersQuery, reviewsQuery } from '@/queries/pull';
import { changeReviewRequest } from '@/queries/pullChanges';
import { t } from '../strings';

interface Props {
  item: ItemRef;
  authorId: number;
  onClose: () => void;
}

/** One tap asks someone for a review, or takes the request back. */
export function ReviewerPicker({ item, authorId, onClose }: Props) {
  const { data: people = [], isPending, error, refetch } = useQuery(possibleReviewersQuery(item.repo));
  const reviews = useQuery({ ...reviewsQuery(item), enabled: false }).data ?? [];
  const requested = standings(reviews, authorId).flatMap(({ state, team, author }) =>
    state === 'requested' && !team ? author.login : [],
  );
  return (
    <Picker
      open
      title={t('reviewers')}
      loading={isPending}
      error={error}
      onRetry={() => void refetch()}
      options={people
        .filter(({ id }) => id !== authorId)
        .map((person) => ({
          value: person.login,
          label: person.login,
          leading: <Avatar person={person} size={28} />,
        }))}
      chosen={requested}
      onPick={(login) => void changeReviewRequest(item, login, !requested.includes(login)).catch(showFailure)}
      onClose={onClose}
    />
  );
}
