import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sceneStills } from '@/constants/sceneStills';
import { shadows } from '@/constants/theme';
import { useTheme } from '@/hooks/theme/useTheme';
import { getWidgetColors } from '@/models/widgetColors';
import type { WidgetContent, WidgetName } from '@/models/widgetSnapshot';

import { EntriesPreview } from './EntriesPreview';
import { PromptPreview } from './PromptPreview';
import { StoryPreview } from './StoryPreview';

const WIDGET_PADDING = 14;

interface WidgetPreviewProps {
  name: WidgetName;
  content: WidgetContent;
  width: number;
}

/** A picture of a widget, drawn with the app's own components. */
export function WidgetPreview({ name, content, width }: WidgetPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { themeId, colorScheme } = useTheme();
  const colors = getWidgetColors(themeId, colorScheme, content.type);
  const stillShape = name === 'RecentEntries' ? 'landscape' : 'square';
  return (
    <View
      accessible
      role="img"
      aria-label={t('widgets.previewLabel', { name: t(`widgets.kinds.${name}.name`) })}
      style={[styles.widget, { width }]}
    >
      <LinearGradient
        colors={[colors.gradientStart, colors.gradientEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {themeId !== 'classic' && (
        <>
          <Image source={sceneStills[themeId][stillShape]} style={StyleSheet.absoluteFill} />
          <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.stillScrim }]} />
        </>
      )}
      <View style={styles.content}>
        {content.type === 'entries' && <EntriesPreview rows={content.rows} />}
        {content.type === 'story' && <StoryPreview story={content.story} />}
        {content.type === 'prompt' && (
          <PromptPreview prompt={content.prompt} width={width - 2 * WIDGET_PADDING} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  widget: { height: 158, overflow: 'hidden', borderRadius: 22, boxShadow: shadows.floating },
  content: { flex: 1, padding: WIDGET_PADDING },
});
