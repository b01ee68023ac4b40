import { useLocalSearchParams } from 'expo-router';

import { NewIssueScreen } from '@/features/newIssue';

export default function NewIssueRoute() {
  const { repo } = useLocalSearchParams<{ repo?: string }>();
  return <NewIssueScreen repo={repo} />;
}
