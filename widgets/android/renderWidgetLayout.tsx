'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget, OverlapWidget, type WidgetRepresentation } from 'react-native-android-widget';

import { sceneStills } from '@/constants/sceneStills';
import type { ColorScheme, ThemeId } from '@/models/theme';
import { getWidgetColors } from '@/models/widgetColors';
import type { WidgetContent } from '@/models/widgetSnapshot';

import { CoverImage } from './elements';
import { EntriesLayout } from './EntriesLayout';
import type { LayoutProps, WidgetSize } from './layoutProps';
import { PromptLayout } from './PromptLayout';
import { StoryLayout } from './StoryLayout';

const BORDER_RADIUS = 22;
const MIN_MEDIUM_WIDTH = 280;
const MIN_FULL_HEIGHT = 152;

const STILLS = {
  small: { shape: 'square', aspectRatio: 1 },
  medium: { shape: 'landscape', aspectRatio: 1.8 },
} as const;

function renderContent(content: WidgetContent, layoutProps: LayoutProps): ReactElement {
  switch (content.type) {
    case 'entries':
      return <EntriesLayout rows={content.rows} monogram={content.monogram} {...layoutProps} />;
    case 'story':
      return <StoryLayout story={content.story} {...layoutProps} />;
    case 'prompt':
      return <PromptLayout prompt={content.prompt} {...layoutProps} />;
  }
}

/** The library calls components as plain functions: no hooks, no fragments and no null results. */
export function renderWidgetLayout(
  content: WidgetContent,
  themeId: ThemeId,
  { width, height }: WidgetSize,
): WidgetRepresentation {
  const family = width < MIN_MEDIUM_WIDTH ? 'small' : 'medium';
  const isCompact = height < MIN_FULL_HEIGHT;
  const { shape, aspectRatio } = STILLS[family];
  const still = themeId === 'classic' ? null : sceneStills[themeId][shape];
  const frame = { width, height, borderRadius: BORDER_RADIUS };

  function renderColorScheme(colorScheme: ColorScheme): ReactElement {
    const colors = getWidgetColors(themeId, colorScheme, content.type);
    const gradient = { from: colors.gradientStart, to: colors.gradientEnd };
    return (
      <OverlapWidget
        style={{ ...frame, backgroundGradient: { ...gradient, orientation: 'TL_BR' } }}
      >
        {still !== null && <CoverImage source={still} aspectRatio={aspectRatio} {...frame} />}
        {still !== null && <FlexWidget style={{ ...frame, backgroundColor: colors.stillScrim }} />}
        {renderContent(content, { width, height, colors, family, isCompact })}
      </OverlapWidget>
    );
  }

  return { light: renderColorScheme('light'), dark: renderColorScheme('dark') };
}
