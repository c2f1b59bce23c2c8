/** The scroll offset, in points, at which `parallax` is 0.5. */
const PARALLAX_HALF_OFFSET = 600;

// A scene unit is close to the canvas height on phones and tablets, and larger than the height in
// preview tiles so that details remain visible there.
const SCENE_UNIT_HEIGHT_WEIGHT = 0.8;
const SCENE_UNIT_BASE_LENGTH = 170;

/** Lengths are in points. */
interface UniformInputs {
  width: number;
  height: number;
  phase: number;
  scrollOffset: number;
}

/** Returns the uniforms of common.ts, in the order of their declarations. */
export function createUniforms(inputs: UniformInputs): Record<string, number | number[]> {
  'worklet';
  const { width, height, phase, scrollOffset } = inputs;
  return {
    resolution: [width, height],
    sceneUnit: height * SCENE_UNIT_HEIGHT_WEIGHT + SCENE_UNIT_BASE_LENGTH,
    phase,
    parallax: scrollOffset / (Math.abs(scrollOffset) + PARALLAX_HALF_OFFSET),
  };
}
