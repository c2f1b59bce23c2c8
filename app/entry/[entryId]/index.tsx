import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EntryScreen } from '@/components/entry/EntryScreen';

export default function EntryRoute(): ReactNode {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  return <EntryScreen entryId={entryId} />;
}
