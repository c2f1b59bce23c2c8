'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget, SvgWidget } from 'react-native-android-widget';

import type { WidgetColors } from '@/models/widgetColors';
import type { WidgetPrompt } from '@/models/widgetSnapshot';
import { calculateTitleSize } from '@/models/widgetTitle';

import { Label, Spacer } from './elements';
import { getClickAction, type LayoutProps, WIDGET_PADDING } from './layoutProps';

const ICON_PATHS = { add: 'M26 17v18M17 26h18', open: 'M17 26h18M28 19l7 7-7 7' };

function createButtonSvg(icon: WidgetPrompt['icon'], colors: WidgetColors): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 52 52">
    <circle cx="26" cy="26" r="26" fill="${colors.accent}"/>
    <path d="${ICON_PATHS[icon]}" fill="none" stroke="${colors.onAccent}"
      stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
}

interface PromptLayoutProps extends LayoutProps {
  prompt: WidgetPrompt;
}

export function PromptLayout({
  prompt,
  width,
  height,
  colors,
  isCompact,
}: PromptLayoutProps): ReactElement {
  const { title, detail, icon, url } = prompt;
  const titleSize = calculateTitleSize(title, width - 2 * WIDGET_PADDING);
  const buttonSize = isCompact ? 28 : 52;
  return (
    <FlexWidget
      {...getClickAction(url)}
      accessibilityLabel={`${title}, ${detail}`}
      style={{ width, height, padding: WIDGET_PADDING, paddingTop: 10 }}
    >
      <Label text={title} variant="title" fontSize={titleSize} color={colors.textPrimary} />
      <Label text={detail} lineCount={isCompact ? 1 : 2} color={colors.textSecondary} />
      <Spacer />
      <SvgWidget
        svg={createButtonSvg(icon, colors)}
        style={{ width: buttonSize, height: buttonSize }}
      />
    </FlexWidget>
  );
}
