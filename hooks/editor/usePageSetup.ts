import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { useTheme } from '@/hooks/theme/useTheme';
import { useServices } from '@/hooks/useServices';

import { createThemeCss, loadFontCss } from './editorCss';
import { createSetupScript } from './pageScripts';
import type { NoteEditor } from './useNoteEditor';

/** Injects the styles and scripts into each page, so a theme change needs no reload. */
export function usePageSetup({ bridge, channel }: NoteEditor, onReady: () => void): void {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const { assetReader } = useServices();
  const { fontScale } = useWindowDimensions();
  const loadCount = useStore(channel.store, (state) => state.loadCount);

  const themeCss = createThemeCss(palette, fontScale, t('editor.note.placeholder'));
  // Writing does not depend on the fonts: without them the page uses the system's.
  const { data: fontCss } = useQuery({
    queryKey: ['editorFonts'],
    queryFn: () => loadFontCss(assetReader),
  });

  const injectCss = useEffectEvent((css: string, tag: string) => bridge.injectCSS(css, tag));
  const setUpPage = useEffectEvent(() => {
    bridge.injectJS(createSetupScript(t('editor.note.label')));
    onReady();
  });

  useEffect(() => {
    if (loadCount > 0) injectCss(themeCss, 'theme');
  }, [loadCount, themeCss]);

  useEffect(() => {
    if (loadCount > 0 && fontCss) injectCss(fontCss, 'fonts');
  }, [loadCount, fontCss]);

  useEffect(() => {
    if (loadCount > 0) setUpPage();
  }, [loadCount]);
}
