import {
  Capsule,
  Circle,
  HStack,
  Image,
  Link,
  Rectangle,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityHidden,
  accessibilityLabel,
  aspectRatio,
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  kerning,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  opacity,
  padding,
  resizable,
  textCase,
  widgetAccentedRenderingMode,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetPrompt, WidgetRow, WidgetStory } from '@/models/widgetSnapshot';

import type { WidgetLayoutProps } from './widgetLayoutProps';

type Modifiers = ReturnType<typeof font>[];

/**
 * The 'widget' directive compiles this function to a string, which the extension evaluates with
 * only @expo/ui in scope. All three widgets therefore share it, it can use no other value from
 * outside its body, and it avoids syntax for which Babel inserts a helper, such as spread.
 */
export function WidgetLayout(
  props: Partial<WidgetLayoutProps>,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const { content, colorsByScheme, stillUris, photoUris } = props;
  // WidgetKit draws its placeholder with no props.
  if (!content || !colorsByScheme)
    return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;

  const colors = colorsByScheme[environment.colorScheme ?? 'light'];
  const family = environment.widgetFamily === 'systemSmall' ? 'small' : 'medium';
  // A tinted Home Screen keeps only opacity, so an opaque fill would hide what is drawn on it.
  const isTinted = (environment.widgetRenderingMode ?? 'fullColor') !== 'fullColor';
  const fillParent = frame({ minWidth: 0, maxWidth: Infinity, minHeight: 0, maxHeight: Infinity });
  const caption = [font({ size: 12 })];
  const capitals = [font({ size: 11, weight: 'semibold' }), kerning(1), textCase('uppercase')];

  function renderText(text: string, color: string, style: Modifiers, lineCount = 1): ReactElement {
    return (
      <Text modifiers={style.concat(foregroundStyle(color), lineLimit(lineCount))}>{text}</Text>
    );
  }

  function renderHeadline(text: string, size: number): ReactElement {
    const style = [font({ size, design: 'serif' }), minimumScaleFactor(0.5)];
    return renderText(text, colors.textPrimary, style);
  }

  function renderCircle(color: string, size: number): ReactElement {
    return <Circle modifiers={[foregroundStyle(color), frame({ width: size, height: size })]} />;
  }

  function renderImage(uri: string, cornerRadius: number): ReactElement {
    const scaling = [resizable(), widgetAccentedRenderingMode('fullColor')];
    const cropping = [aspectRatio({ contentMode: 'fill' }), fillParent];
    const corners = clipShape('roundedRectangle', cornerRadius);
    return <Image uiImage={uri} modifiers={scaling.concat(cropping, corners)} />;
  }

  function renderRow(row: WidgetRow, monogram: string): ReactElement {
    const photoUri = row.photo && photoUris?.[row.photo.id];
    const tile = [frame({ width: 38, height: 38 }), background(colors.accentMuted)];
    const serif = [font({ size: 16, weight: 'medium', design: 'serif' })];
    const dateColor = row.isToday ? colors.accent : colors.textSecondary;
    const label = accessibilityLabel(row.accessibilityLabel);
    return (
      <Link key={row.url} destination={row.url} modifiers={[label]}>
        <HStack spacing={0} modifiers={[frame({ maxHeight: 50 })]}>
          <ZStack modifiers={tile.concat(clipShape('roundedRectangle', 10))}>
            {photoUri ? renderImage(photoUri, 0) : renderText(monogram, colors.accent, serif)}
          </ZStack>
          <VStack alignment="leading" spacing={1} modifiers={[padding({ leading: 12 })]}>
            {renderText(row.title, colors.textPrimary, serif)}
            <HStack spacing={6}>
              {row.storyColor ? renderCircle(row.storyColor, 6) : null}
              {renderText(row.projectName, colors.textSecondary, caption)}
            </HStack>
          </VStack>
          <Spacer minLength={10} />
          {renderText(row.dateLabel, dateColor, capitals.concat(layoutPriority(1)))}
        </HStack>
      </Link>
    );
  }

  function renderBar(story: WidgetStory): ReactElement {
    const fill = foregroundStyle(story.isStarted ? story.color : colors.accentMuted);
    const tick = [foregroundStyle(colors.tick), frame({ width: 2, height: 6 }), fillParent];
    return (
      <ZStack modifiers={[frame({ height: 12 }), padding({ bottom: 6 })]}>
        <Capsule modifiers={[fill, opacity(isTinted ? 0.35 : 1)]} />
        <HStack spacing={0} modifiers={[padding({ horizontal: 4 })]}>
          {story.barSlots.map((hasEntry, slotIndex) => (
            <Capsule key={slotIndex} modifiers={tick.concat(opacity(hasEntry ? 1 : 0))} />
          ))}
        </HStack>
      </ZStack>
    );
  }

  function renderStory(story: WidgetStory): ReactElement {
    const { unit, barStart, barEnd } = story.captions[family];
    const photoUri = family === 'medium' && story.photo && photoUris?.[story.photo.id];
    const photoFrame = [frame({ width: 122 }), padding({ vertical: 6, trailing: 6 })];
    const label = accessibilityLabel(story.accessibilityLabel);
    return (
      <HStack spacing={0} modifiers={[widgetURL(story.url), accessibilityElement(), label]}>
        <VStack alignment="leading" spacing={0} modifiers={[padding({ all: 14 })]}>
          <HStack spacing={6} modifiers={[padding({ bottom: 3 })]}>
            {renderCircle(story.color, 8)}
            {renderText(story.name, colors.textPrimary, capitals)}
          </HStack>
          {renderText(story.projectName, colors.textSecondary, caption)}
          <Spacer minLength={0} />
          <HStack alignment="firstTextBaseline" spacing={5} modifiers={[padding({ bottom: 3 })]}>
            {renderHeadline(story.headline, story.isStarted ? 46 : 22)}
            {renderText(unit, colors.textSecondary, [font({ size: 13 }), layoutPriority(1)])}
          </HStack>
          {renderBar(story)}
          <HStack spacing={0}>
            {renderText(barStart, colors.textSecondary, caption)}
            <Spacer minLength={0} />
            {renderText(barEnd, colors.textSecondary, caption)}
          </HStack>
        </VStack>
        {photoUri ? <ZStack modifiers={photoFrame}>{renderImage(photoUri, 17)}</ZStack> : null}
      </HStack>
    );
  }

  function renderPrompt({ title, detail, icon, url }: WidgetPrompt): ReactElement {
    const modifiers = [
      frame({ maxWidth: Infinity, alignment: 'leading' }),
      padding({ all: 14 }),
      accessibilityElement('combine'),
    ].concat(url ? widgetURL(url) : []);
    return (
      <VStack alignment="leading" spacing={2} modifiers={modifiers}>
        {renderHeadline(title, 24)}
        {renderText(detail, colors.textSecondary, caption, 2)}
        <Spacer minLength={0} />
        <ZStack modifiers={[accessibilityHidden()]}>
          {renderCircle(isTinted ? colors.accentMuted : colors.accent, 50)}
          <Image
            systemName={icon === 'add' ? 'plus' : 'arrow.right'}
            size={22}
            color={isTinted ? colors.accent : colors.onAccent}
          />
        </ZStack>
      </VStack>
    );
  }

  const gradient = {
    type: 'linearGradient' as const,
    colors: [colors.gradientStart, colors.gradientEnd],
    startPoint: { x: 0, y: 0 },
    endPoint: { x: 1, y: 1 },
  };
  return (
    <ZStack modifiers={[containerBackground(gradient, 'widget')]}>
      {/* containerBackground takes no image, and does nothing before iOS 17. */}
      {!isTinted && (
        <ZStack modifiers={[accessibilityHidden()]}>
          <Rectangle modifiers={[foregroundStyle(gradient)]} />
          {stillUris && renderImage(stillUris[family], 0)}
          {stillUris && <Rectangle modifiers={[foregroundStyle(colors.stillScrim)]} />}
        </ZStack>
      )}
      {content.type === 'entries' && (
        <VStack spacing={0} modifiers={[padding({ horizontal: 14, vertical: 10 })]}>
          {content.rows.map((row) => renderRow(row, content.monogram))}
          <Spacer minLength={0} />
        </VStack>
      )}
      {content.type === 'story' && renderStory(content.story)}
      {content.type === 'prompt' && renderPrompt(content.prompt)}
    </ZStack>
  );
}
