import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { radii, sizes } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import type { WidgetPrompt } from '@/models/widgetSnapshot';
import { calculateTitleSize } from '@/models/widgetTitle';

import { PreviewText } from './PreviewText';

interface PromptPreviewProps {
  prompt: WidgetPrompt;
  width: number;
}

export function PromptPreview({ prompt, width }: PromptPreviewProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      <PreviewText
        variant="title"
        style={{ fontSize: calculateTitleSize(prompt.title, width), paddingRight: 0 }}
      >
        {prompt.title}
      </PreviewText>
      <PreviewText color="textSecondary" numberOfLines={2}>
        {prompt.detail}
      </PreviewText>
      <View style={styles.button}>
        <Icon name={prompt.icon === 'add' ? 'add' : 'arrow-forward'} size={26} color="onAccent" />
      </View>
    </>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  button: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: 'auto',
    borderRadius: radii.round,
    backgroundColor: palette.accent,
  },
}));
