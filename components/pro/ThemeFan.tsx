import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { sceneStills } from '@/constants/sceneStills';
import { shadows } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';

/** In drawing order. `offset` is the signed distance from the center, in tiles. */
const TILES = [
  { themeId: 'forest', offset: -2 },
  { themeId: 'oceanDeep', offset: 2 },
  { themeId: 'starryNight', offset: -1 },
  { themeId: 'rainbow', offset: 1 },
  { themeId: 'sunset', offset: 0 },
] as const;

const MIN_TILE_SIZE = 44;

/** Fills its parent with overlapping stills of the Pro themes, if there is room for them. */
export function ThemeFan(): ReactNode {
  const styles = useStyles();
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const tileSize = Math.min(width * 0.32, height * 0.74);

  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      style={styles.fan}
    >
      {tileSize >= MIN_TILE_SIZE &&
        TILES.map(({ themeId, offset }) => (
          <View
            key={themeId}
            style={[
              styles.tile,
              {
                width: tileSize,
                height: tileSize,
                borderRadius: tileSize * 0.2,
                transform: [
                  { translateX: offset * tileSize * 0.53 },
                  { translateY: offset ** 2 * tileSize * 0.03 },
                  { rotate: `${offset * 7}deg` },
                  { scale: 1 - Math.abs(offset) * 0.12 },
                ],
              },
            ]}
          >
            <Image source={sceneStills[themeId].square} style={styles.image} />
          </View>
        ))}
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  fan: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  tile: {
    position: 'absolute',
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: palette.surfaceRaised,
    backgroundColor: palette.surfaceRaised,
    boxShadow: shadows.floating,
  },
  image: { flex: 1 },
}));
