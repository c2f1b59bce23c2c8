import type { ReactNode } from 'react';

import { CardSegment } from '@/components/ui/Card';
import { ColorDot } from '@/components/ui/ColorDot';
import { ChoiceRow } from '@/components/ui/ListRow';
import type { WidgetStory } from '@/models/widgetSnapshot';

interface WidgetStoryChoiceProps {
  story: WidgetStory;
  stories: WidgetStory[];
  selectedStoryId: string | null;
  onSelect: (storyId: string) => void;
}

/** One row of a virtualized list of `stories`. */
export function WidgetStoryChoice({
  story,
  stories,
  selectedStoryId,
  onSelect,
}: WidgetStoryChoiceProps): ReactNode {
  return (
    <CardSegment isFirst={story === stories.at(0)} isLast={story === stories.at(-1)}>
      <ChoiceRow
        role="radio"
        leading={<ColorDot color={story.color} size={12} isOutlined={!story.isStarted} />}
        title={story.name}
        subtitle={story.projectName}
        value={story.captions.small.barStart}
        isChecked={story.id === selectedStoryId}
        onPress={() => onSelect(story.id)}
      />
    </CardSegment>
  );
}
