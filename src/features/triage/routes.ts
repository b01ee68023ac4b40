import { router, type Href } from 'expo-router';

import { withQuery } from '@/domain/target';

export const openNewIssue = (repo?: string) => router.push(withQuery('/new-issue', { repo }) as Href);
