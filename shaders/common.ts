// Shared uniforms and functions. They are prepended to every scene shader.
//
// Conventions:
//   position    Fragment coordinate in dp. The origin is top left and y increases downward.
//   point       Coordinate in the local space that the function documents.
//   *_CYCLES    Repetitions per loop. Must be integers, or the image jumps when phase wraps.
//   *_PARALLAX  Limit of a layer's scroll displacement, in dp unless stated otherwise.
//   draw*       Returns a composited color.
//   sample*     Returns the value of a noise or height field.
//   shade*      Returns the color of one object, which the caller adds or blends.
//   Colors are gamma-encoded sRGB. Arithmetic uses float; half is too coarse for the hashes.
//
// A layer that covers part of the canvas is guarded as `isInside ? drawLayer(...) : fallback`.
// Keep that form: Skia's CPU backend skips the first branch of a conditional expression, but it
// evaluates the body of an if statement, and the code after an early return, for every pixel.
// On that backend a float4 operation costs about as much as a float one, so objects come in fours.

export const commonSource = `
uniform float2 resolution;  // Canvas size in dp.
uniform float sceneUnit;  // Length of one scene unit in dp.
uniform float phase;  // Loop progress, 0 to 1 over 120 s.
uniform float parallax;  // The content's scroll offset, mapped to the range (-1, 1).

const float TAU = 6.2831853;
const float GOLDEN_RATIO = 1.618;  // The fractions of its multiples spread evenly over [0, 1).
const float3 BLACK = float3(0.0);
const float EDGE_SHARPNESS = 1.4;  // Change in coverage per dp across an anti-aliased edge.

// Hash key increments. They are multiples of 1/4096, so keys are exact in 32-bit floats and do
// not depend on how a GPU compiler orders the arithmetic.
const float2 CELL_KEY_STRIDES = float2(2531.0, 1697.0) / 4096.0;
const float4 INDEX_KEY_STRIDES = float4(2531.0, 1423.0, 3001.0, 967.0) / 4096.0;
const float4 HASH_MULTIPLIERS = float4(397.31, 563.77, 281.53, 727.19);

// Wave vectors of sampleWaveNoise. Directions and lengths are irregular to hide repetition.
const float4 NOISE_X_FREQUENCIES = float4(0.93, -0.52, 0.31, -1.73);
const float4 NOISE_Y_FREQUENCIES = float4(0.41, 1.13, 1.57, 0.79);

// Returns an angle in radians that completes cycleCount turns per loop.
float getLoopAngle(float cycleCount) {
  return phase * (TAU * cycleCount);
}

float4 getLoopAngles(float4 cycleCounts) {
  return phase * (TAU * cycleCounts);
}

float sumComponents(float4 values) {
  return dot(values, float4(1.0));
}

// Returns four pseudo-random values in [0, 1) for one integer grid cell.
float4 hashCell(float2 cell) {
  float key = fract(dot(cell, CELL_KEY_STRIDES));
  return fract(key * key * HASH_MULTIPLIERS);
}

// Returns two pseudo-random values in [0, 1) for each of the grid cells cells.xy and cells.zw.
float4 hashCellPair(float4 cells) {
  float4 terms = cells * CELL_KEY_STRIDES.xyxy;
  float4 keys = fract(terms + terms.yxwz);
  return fract(keys * keys * HASH_MULTIPLIERS);
}

// Returns one pseudo-random value in [0, 1) for each of four integer indices.
float4 hashIndices(float4 indices) {
  float4 keys = fract(indices * INDEX_KEY_STRIDES);
  return fract(keys * keys * HASH_MULTIPLIERS.x);
}

// Returns the offset, in cells, of grid from the particle in its cell. random is the cell's hash.
// The particle is at least extent cells from each border, so neighboring cells need no sampling.
float2 getParticleOffset(float2 grid, float4 random, float extent) {
  return fract(grid) - (random.xy * (1.0 - 2.0 * extent) + extent);
}

// Returns four plane waves in [-1, 1] whose sum is one octave of smooth noise. For offsets, in
// radians, pass loop angles to animate the noise, or a coarser octave to make it turbulent.
float4 sampleWaveNoise(float2 point, float2 frequencies, float4 offsets) {
  return sin(point.x * (NOISE_X_FREQUENCIES * frequencies.x) +
             point.y * (NOISE_Y_FREQUENCIES * frequencies.y) + offsets);
}

// Returns a mountain profile in about [0, 1]: eight triangle waves, one main peak per unit of x.
float sampleRidge(float x) {
  const float4 PEAK_FREQUENCIES = float4(0.61, 1.0, 2.37, 4.13);
  const float4 PEAK_AMPLITUDES = float4(0.72, 0.66, 0.3, 0.16);
  const float4 DETAIL_FREQUENCIES = float4(7.31, 11.9, 19.7, 33.1);
  const float4 DETAIL_AMPLITUDES = float4(0.08, 0.05, 0.028, 0.016);
  return dot(abs(fract(x * PEAK_FREQUENCIES) - 0.5), PEAK_AMPLITUDES) +
         dot(abs(fract(x * DETAIL_FREQUENCIES) - 0.5), DETAIL_AMPLITUDES);
}
`;
