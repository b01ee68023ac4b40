import { createRepository, fetchRepository } from '@/api/repositories';
import { isFailure } from '@/domain/failure';
import { NEW_REPOSITORY_DRAFT_KEY, type NewRepository, type Repository } from '@/domain/repository';
import { currentServer } from '@/stores/server';

import { sendOnce } from '../sendOnce';

export function addRepository(typed: NewRepository): Promise<Repository> {
  const wanted = { ...typed, name: typed.name.trim(), description: typed.description.trim() };
  return sendOnce({
    key: NEW_REPOSITORY_DRAFT_KEY,
    payload: wanted,
    send: () => createRepository(wanted),
    async lookalikes({ name }) {
      const fullName = `${currentServer().user.login}/${name}`;
      try {
        const found = await fetchRepository(fullName);
        // The old name of a renamed repository still leads to it.
        return found.fullName === fullName ? [found] : [];
      } catch (error) {
        if (isFailure(error, 'notFound')) return [];
        throw error;
      }
    },
  });
}
