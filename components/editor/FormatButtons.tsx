import { type EditorBridge, useBridgeState } from '@10play/tentap-editor';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { radii, sizes } from '@/constants/theme';
import { playHaptic } from '@/hooks/playHaptic';
import { createStyleHook } from '@/hooks/theme/createStyleHook';

import { EditorIcon } from './EditorIcon';

interface FormatButtonsProps {
  bridge: EditorBridge;
  onEditLink: () => void;
}

export function FormatButtons({ bridge, onEditLink }: FormatButtonsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const state = useBridgeState(bridge);

  // Successive presses give a title, a subheading, and a paragraph again.
  const cycleHeading = (): void => bridge.toggleHeading(state.headingLevel ? 2 : 1);
  const formats = [
    { name: 'bold', isActive: state.isBoldActive, applyFormat: bridge.toggleBold },
    { name: 'italic', isActive: state.isItalicActive, applyFormat: bridge.toggleItalic },
    { name: 'heading', isActive: Boolean(state.headingLevel), applyFormat: cycleHeading },
    {
      name: 'bulletList',
      isActive: state.isBulletListActive,
      applyFormat: bridge.toggleBulletList,
    },
    { name: 'code', isActive: state.isCodeActive, applyFormat: bridge.toggleCode },
    { name: 'link', isActive: state.isLinkActive, applyFormat: onEditLink },
  ] as const;

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
    >
      {formats.map(({ name, isActive, applyFormat }) => (
        <AppPressable
          key={name}
          aria-label={t(`editor.format.${name}`)}
          aria-selected={isActive}
          onPress={() => {
            playHaptic('selection');
            applyFormat();
          }}
          style={[styles.button, isActive && styles.activeButton]}
        >
          <EditorIcon name={name} color={isActive ? 'accent' : 'textSecondary'} />
        </AppPressable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
  },
  activeButton: { backgroundColor: palette.accentMuted },
}));
