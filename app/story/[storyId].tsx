import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { StoryDetail } from '@/components/stories/StoryDetail';
import { Screen } from '@/components/ui/Screen';

export default function StoryRoute(): ReactNode {
  const { storyId } = useLocalSearchParams<{ storyId: string }>();
  return (
    <Screen>
      <StoryDetail key={storyId} storyId={storyId} />
    </Screen>
  );
}
