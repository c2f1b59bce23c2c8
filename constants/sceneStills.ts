import type { AnimatedThemeId } from '@/models/theme';

/** Asset module ids. */
interface SceneStills {
  /** 1080 x 600 pixels, for project covers and medium widgets. */
  landscape: number;
  /** 510 x 510 pixels, for small widgets. */
  square: number;
}

/** `npm run generate:scenes` renders these images from the shaders. */
export const sceneStills: Record<AnimatedThemeId, SceneStills> = {
  topography: {
    landscape: require('@/assets/scenes/topography-landscape.jpg'),
    square: require('@/assets/scenes/topography-square.jpg'),
  },
  rainbow: {
    landscape: require('@/assets/scenes/rainbow-landscape.jpg'),
    square: require('@/assets/scenes/rainbow-square.jpg'),
  },
  starryNight: {
    landscape: require('@/assets/scenes/starryNight-landscape.jpg'),
    square: require('@/assets/scenes/starryNight-square.jpg'),
  },
  sunset: {
    landscape: require('@/assets/scenes/sunset-landscape.jpg'),
    square: require('@/assets/scenes/sunset-square.jpg'),
  },
  oceanDeep: {
    landscape: require('@/assets/scenes/oceanDeep-landscape.jpg'),
    square: require('@/assets/scenes/oceanDeep-square.jpg'),
  },
  forest: {
    landscape: require('@/assets/scenes/forest-landscape.jpg'),
    square: require('@/assets/scenes/forest-square.jpg'),
  },
};
