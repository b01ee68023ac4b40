import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { Chip } from '@/components';
import { suggestPeople } from '@/domain/composing';
import { assigneesQuery } from '@/queries/itemChoices';
import { useMe } from '@/queries/useAccount';
import type { LoadedThread } from '../hooks/useThread';

interface Props {
  thread: LoadedThread;
  typed: string;
  onPick: (login: string) => void;
}

/** Those in the conversation, the latest first, then the repository's other people. */
export function MentionChips({ thread: { item, entries }, typed, onPick }: Props) {
  const me = useMe();
  const members = useQuery({ ...assigneesQuery(item.repo), staleTime: 60_000 }).data;
  const people = useMemo(() => {
    const speakers = (entries ?? []).map(({ author }) => author).reverse();
    return [...speakers, item.author, ...item.assignees, ...(members ?? [])].filter(({ id }) => id !== me.id);
  }, [entries, item, members, me]);

  return suggestPeople(people, typed).map(({ login }) => (
    <Chip key={login} label={`@${login}`} onPress={() => onPick(login)} />
  ));
}
