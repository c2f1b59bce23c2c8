'use no memo';

import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import type { WidgetColors } from '@/models/widgetColors';
import { RECENT_ENTRY_COUNT, type WidgetRow } from '@/models/widgetSnapshot';

import { CoverImage, Dot, Label } from './elements';
import { getClickAction, type LayoutProps, WIDGET_PADDING } from './layoutProps';

const VERTICAL_PADDING = 9;
const MIN_ROW_HEIGHT = 42;
const MAX_THUMBNAIL_SIZE = 52;

interface RowProps {
  row: WidgetRow;
  monogram: string;
  height: number;
  colors: WidgetColors;
}

function Row({ row, monogram, height, colors }: RowProps): ReactElement {
  const thumbnailSize = Math.min(height - 8, MAX_THUMBNAIL_SIZE);
  const tile = { width: thumbnailSize, height: thumbnailSize, borderRadius: 10 };
  return (
    <FlexWidget
      {...getClickAction(row.url)}
      accessibilityLabel={row.accessibilityLabel}
      style={{
        width: 'match_parent',
        height,
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: WIDGET_PADDING,
      }}
    >
      {row.photo ? (
        <CoverImage source={row.photo.uri} aspectRatio={row.photo.aspectRatio} {...tile} />
      ) : (
        <FlexWidget
          style={{
            ...tile,
            alignItems: 'center',
            justifyContent: 'center',
            backgroundColor: colors.accentMuted,
          }}
        >
          <Label text={monogram} variant="monogram" color={colors.accent} />
        </FlexWidget>
      )}
      <FlexWidget style={{ flex: 1, width: 0, marginHorizontal: 12 }}>
        <Label text={row.title} variant="title" color={colors.textPrimary} />
        <FlexWidget
          style={{ flexDirection: 'row', alignItems: 'center', marginTop: -1, marginBottom: 1 }}
        >
          {row.storyColor ? <Dot color={row.storyColor} size={6} /> : null}
          <Label text={row.projectName} color={colors.textSecondary} />
        </FlexWidget>
      </FlexWidget>
      <Label
        text={row.dateLabel}
        variant="capitals"
        color={row.isToday ? colors.accent : colors.textSecondary}
      />
    </FlexWidget>
  );
}

interface EntriesLayoutProps extends LayoutProps {
  rows: WidgetRow[];
  monogram: string;
}

export function EntriesLayout({
  rows,
  monogram,
  width,
  height,
  colors,
}: EntriesLayoutProps): ReactElement {
  const listHeight = height - 2 * VERTICAL_PADDING;
  const rowCount = clamp(Math.floor(listHeight / MIN_ROW_HEIGHT), 1, RECENT_ENTRY_COUNT);
  const rowHeight = listHeight / rowCount;
  return (
    <FlexWidget style={{ width, height, paddingVertical: VERTICAL_PADDING }}>
      {rows.slice(0, rowCount).map((row) => (
        <Row key={row.url} row={row} monogram={monogram} height={rowHeight} colors={colors} />
      ))}
    </FlexWidget>
  );
}
