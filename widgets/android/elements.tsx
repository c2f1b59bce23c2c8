'use no memo';

import type { ReactElement } from 'react';
import {
  FlexWidget,
  type HexColor,
  ImageWidget,
  type ImageWidgetSource,
  TextWidget,
} from 'react-native-android-widget';

import { fonts } from '@/constants/theme';
import { toHexColor } from '@/models/widgetColors';

import type { WidgetSize } from './layoutProps';

const TEXT_STYLES = {
  title: { fontFamily: fonts.serif, fontSize: 19 },
  // The library cannot enable the serif's lining numerals, which this variant has by default.
  numerals: { fontFamily: 'CormorantInfant_600SemiBold', fontSize: 19 },
  monogram: { fontFamily: fonts.serifItalic, fontSize: 19 },
  caption: { fontFamily: fonts.sans, fontSize: 12 },
  capitals: { fontFamily: fonts.sansSemiBold, fontSize: 11, letterSpacing: 1 },
};

interface LabelProps {
  text: string;
  color: HexColor;
  variant?: keyof typeof TEXT_STYLES;
  fontSize?: number;
  lineCount?: number;
}

export function Label({
  text,
  color,
  variant = 'caption',
  fontSize,
  lineCount = 1,
}: LabelProps): ReactElement {
  const style = TEXT_STYLES[variant];
  return (
    <TextWidget
      text={variant === 'capitals' ? text.toUpperCase() : text}
      maxLines={lineCount}
      truncate="END"
      // A widget is a bitmap of fixed size, which would crop scaled text.
      allowFontScaling={false}
      style={{ ...style, color, fontSize: fontSize ?? style.fontSize }}
    />
  );
}

export function Dot({ color, size }: { color: string; size: number }): ReactElement {
  const circle = { width: size, height: size, borderRadius: size / 2 };
  return <FlexWidget style={{ ...circle, marginRight: 6, backgroundColor: toHexColor(color) }} />;
}

export function Spacer(): ReactElement {
  return <FlexWidget style={{ flex: 1 }} />;
}

interface CoverImageProps extends WidgetSize {
  /** An asset module id or a `file:` URI. */
  source: number | string;
  aspectRatio: number;
  borderRadius: number;
}

export function CoverImage({
  source,
  aspectRatio,
  width,
  height,
  borderRadius,
}: CoverImageProps): ReactElement {
  // The library stretches the bitmap to imageWidth x imageHeight before it applies resizeMode.
  const imageWidth = Math.max(width, height * aspectRatio);
  return (
    <FlexWidget style={{ width, height, borderRadius, overflow: 'hidden' }}>
      <ImageWidget
        // The native loader reads `file:` URIs, which the library's type omits.
        image={source as ImageWidgetSource}
        imageWidth={imageWidth}
        imageHeight={imageWidth / aspectRatio}
        resizeMode="cover"
        style={{ width, height }}
      />
    </FlexWidget>
  );
}
