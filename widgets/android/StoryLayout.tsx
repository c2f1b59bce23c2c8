'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { toHexColor } from '@/models/widgetColors';
import type { WidgetStory } from '@/models/widgetSnapshot';

import { CoverImage, Dot, Label, Spacer } from './elements';
import { getClickAction, type LayoutProps, WIDGET_PADDING } from './layoutProps';

const UNIT_SIZE = 13;
/** Each font's extent below the baseline, in em. */
const DESCENTS = { numerals: 0.287, unit: 0.31 };
const PHOTO_MARGIN = 6;
const PHOTO_WIDTH_RATIO = 0.36;

interface StoryLayoutProps extends LayoutProps {
  story: WidgetStory;
}

function Headline({ story, colors, family, isCompact }: StoryLayoutProps): ReactElement {
  if (!story.isStarted) {
    return <Label text={story.headline} variant="title" fontSize={23} color={colors.textPrimary} />;
  }
  const fontSize = isCompact || story.headline.length > 3 ? 26 : 46;
  const baselineOffset = DESCENTS.numerals * fontSize - DESCENTS.unit * UNIT_SIZE;
  return (
    <FlexWidget style={{ flexDirection: 'row', alignItems: 'flex-end' }}>
      <Label
        text={story.headline}
        variant="numerals"
        fontSize={fontSize}
        color={colors.textPrimary}
      />
      <FlexWidget style={{ marginLeft: 5, marginBottom: baselineOffset }}>
        <Label
          text={story.captions[family].unit}
          fontSize={UNIT_SIZE}
          color={colors.textSecondary}
        />
      </FlexWidget>
    </FlexWidget>
  );
}

function Bar({ story, colors }: StoryLayoutProps): ReactElement {
  const tick = { width: 2, height: 6, borderRadius: 1, backgroundColor: colors.tick };
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 12,
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: 4,
        borderRadius: 6,
        backgroundColor: story.isStarted ? toHexColor(story.color) : colors.accentMuted,
      }}
    >
      {story.barSlots.map((hasEntry, slotIndex) => (
        <FlexWidget key={slotIndex} style={{ flex: 1, width: 0, alignItems: 'center' }}>
          {hasEntry && <FlexWidget style={tick} />}
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

export function StoryLayout(props: StoryLayoutProps): ReactElement {
  const { story, width, height, colors, family, isCompact } = props;
  const { barStart, barEnd } = story.captions[family];
  return (
    <FlexWidget
      {...getClickAction(story.url)}
      accessibilityLabel={story.accessibilityLabel}
      style={{ width, height, flexDirection: 'row' }}
    >
      <FlexWidget style={{ flex: 1, width: 0, height, padding: WIDGET_PADDING }}>
        <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', marginBottom: 2 }}>
          <Dot color={story.color} size={8} />
          <Label text={story.name} variant="capitals" color={colors.textPrimary} />
        </FlexWidget>
        {!isCompact && <Label text={story.projectName} color={colors.textSecondary} />}
        <Spacer />
        <Headline {...props} />
        <Bar {...props} />
        <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', marginTop: 5 }}>
          <Label text={barStart} color={colors.textSecondary} />
          <Spacer />
          <Label text={barEnd} color={colors.textSecondary} />
        </FlexWidget>
      </FlexWidget>
      {family === 'medium' && story.photo && (
        <FlexWidget style={{ paddingVertical: PHOTO_MARGIN, paddingRight: PHOTO_MARGIN }}>
          <CoverImage
            source={story.photo.uri}
            aspectRatio={story.photo.aspectRatio}
            width={width * PHOTO_WIDTH_RATIO}
            height={height - 2 * PHOTO_MARGIN}
            borderRadius={17}
          />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}
