import { router, type Href } from 'expo-router';

import type { Item } from '@/domain/item';
import { routeTo, withQuery } from '@/domain/target';

export const openItem = (item: Item) => router.push(routeTo({ ...item, type: 'item' }) as Href);

export const openNewIssue = (repo?: string) => router.push(withQuery('/new-issue', { repo }) as Href);
