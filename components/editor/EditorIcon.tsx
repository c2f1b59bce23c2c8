import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { ColorToken } from '@/constants/palettes';
import { useTheme } from '@/hooks/theme/useTheme';

const ICON_PATHS = {
  bold: 'M8 12h5.2a3 3 0 0 1 0 6H8V6h4.4a3 3 0 0 1 0 6',
  italic: 'M11 6h6M7 18h6M14 6l-4 12',
  heading: 'M7 6v12M17 6v12M7 12h10M5.5 6h3M5.5 18h3M15.5 6h3M15.5 18h3',
  bulletList:
    'M10 7h10M10 12h10M10 17h10M5 6.5a.5.5 0 1 0 .01 0M5 11.5a.5.5 0 1 0 .01 0M5 16.5a.5.5 0 1 0 .01 0',
  code: 'M7 8l-4.5 4L7 16M17 8l4.5 4-4.5 4M13.6 5.5l-3.2 13',
  link: 'M10 16H7a4 4 0 0 1 0-8h3M14 8h3a4 4 0 0 1 0 8h-3M8.5 12h7',
  hideKeyboard:
    'M5 4h14a2 2 0 0 1 2 2v8a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V6a2 2 0 0 1 2-2zM7 8h.2M10.3 8h.2M13.6 8h.2M16.9 8h.2M8.5 12.2h7M9.5 19.2l2.5 2 2.5-2',
};

type EditorIconName = keyof typeof ICON_PATHS;

/** The text-editing icons, most of which Ionicons lacks. */
export function EditorIcon({
  name,
  color,
}: {
  name: EditorIconName;
  color: ColorToken;
}): ReactNode {
  const { palette } = useTheme();
  return (
    <Svg width={24} height={24} fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path
        d={ICON_PATHS[name]}
        stroke={palette[color]}
        strokeWidth={name === 'bold' ? 2.4 : 1.6}
      />
    </Svg>
  );
}
