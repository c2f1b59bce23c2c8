import { forestTreesSource } from './forestTrees';

// Forest: ridges of conifers in moonlit mist.
// Layers, back to front: sky with clouds and moon, four tree rows in mist, moon shafts,
// two spruces, fireflies.
// Motions: mist drifts, boughs sway, shafts sweep, fireflies wander and blink.
// Lengths are in canvas heights unless stated otherwise.

export const forestSource = `
${forestTreesSource}
const float3 SKY_COLOR = float3(0.026, 0.115, 0.145);
const float3 SHADED_MIST_COLOR = float3(0.022, 0.118, 0.110);
const float3 LIT_MIST_COLOR = float3(0.17, 0.345, 0.315);
const float3 TREE_COLOR = float3(0.006, 0.050, 0.048);
const float3 SPRUCE_COLOR = float3(0.005, 0.030, 0.030);
const float3 MOON_COLOR = float3(0.64, 0.70, 0.59);  // A brighter moon needs more opaque cards.
const float3 SHAFT_COLOR = float3(0.56, 0.82, 0.72);
const float3 FIREFLY_COLOR = float3(0.72, 0.62, 0.22);

const float FOREST_PARALLAX = 0.04;  // Fraction of y, so that nearer rows move farther.
const float2 MOON_CENTER = float2(0.64, 0.3);  // Fraction of the canvas.
const float MOON_RADIUS = 0.021;
const float MOON_HALO_RADIUS = 4.0;  // Moon radii.
const float MOONLIGHT_RADIUS_SQUARED = 0.085;
const float AMBIENT_LIGHT = 0.35;
const float4 MIST_CYCLES = float4(-6, 3, -2, 9);
const float4 SHAFT_CYCLES = float4(2, -3, 4, -5);

const float FIREFLY_MIN_Y = 0.68;
const float FIREFLY_FADE_HEIGHT = 0.07;
const float FIREFLY_CELL_SIZE = 0.072;  // Scene units.
const float FIREFLY_EXTENT = 0.19;  // Glow radius as a fraction of the cell.

// Draws a crescent moon and its halo. point is in moon radii from the moon's center.
float3 drawMoon(float3 color, float2 point) {
  const float2 SHADOW_CENTER = float2(-0.42, -0.26);
  const float SHADOW_INNER_RADIUS = 0.94;
  const float SHADOW_OUTER_RADIUS = 1.1;
  const float HALO_OPACITY = 0.14;
  const float EARTHSHINE_OPACITY = 0.08;
  float halo = 1.0 - length(point) / MOON_HALO_RADIUS;
  float disc = saturate((1.0 - length(point)) * resolution.y * (MOON_RADIUS * EDGE_SHARPNESS));
  float crescent = smoothstep(SHADOW_INNER_RADIUS, SHADOW_OUTER_RADIUS,
                              distance(point, SHADOW_CENTER));
  float discOpacity = mix(EARTHSHINE_OPACITY, 1.0, crescent);
  return mix(color, MOON_COLOR, mix(halo * halo * halo * HALO_OPACITY, discOpacity, disc));
}

// Thins mistColor into clouds above the moon.
float3 drawSky(float3 mistColor, float4 mistWaves, float2 moonOffset) {
  const float2 WISP_FREQUENCIES = float2(105.0, 34.0);
  const float WISP_TURBULENCE = 1.8;
  const float WISP_AMPLITUDE = 0.55;
  const float CLEARING_RATE = 3.5;
  float4 wisps = sampleWaveNoise(moonOffset.yx, WISP_FREQUENCIES, mistWaves.yzwx * WISP_TURBULENCE);
  float cloud = sumComponents(wisps * WISP_AMPLITUDE + mistWaves);
  return mix(mistColor, SKY_COLOR, smoothstep(0.0, 1.0, moonOffset.y * (cloud - CLEARING_RATE)));
}

// Returns the intensity of the moon shafts along the unit vector whose x is directionX.
float getShaftIntensity(float directionX) {
  const float4 FREQUENCIES = float4(8.0, 15.0, 23.0, 41.0);
  const float4 AMPLITUDES = float4(0.22, 0.18, 0.1, 0.05);
  float beams = dot(sin(directionX * FREQUENCIES + getLoopAngles(SHAFT_CYCLES)), AMPLITUDES) + 0.5;
  return beams * beams;
}

// Draws everything behind the spruces. y includes parallax; the moon does not scroll.
float3 drawBackground(float2 position, float y) {
  const float2 MIST_FREQUENCIES = float2(13.0, 38.0);
  const float MIST_DENSITY = 0.6;
  const float MIST_VARIATION = 0.05;
  float2 moonOffset = (position - resolution * MOON_CENTER) / resolution.y;
  float moonDistance = length(moonOffset);
  float moonlight = MOONLIGHT_RADIUS_SQUARED /
                    (moonDistance * moonDistance + MOONLIGHT_RADIUS_SQUARED);
  float4 mistWaves = sampleWaveNoise(moonOffset, MIST_FREQUENCIES, getLoopAngles(MIST_CYCLES));
  float mist = sumComponents(mistWaves);
  float3 color = mix(SHADED_MIST_COLOR, LIT_MIST_COLOR,
                     (moonlight + AMBIENT_LIGHT) * (mist * MIST_VARIATION + MIST_DENSITY));
  color = moonOffset.y < 0.0 ? drawSky(color, mistWaves, moonOffset) : color;
  color = moonDistance < MOON_RADIUS * MOON_HALO_RADIUS
      ? drawMoon(color, moonOffset / MOON_RADIUS)
      : color;
  return moonOffset.y > 0.0
      ? mix(color, TREE_COLOR, getRowOpacity(float2(moonOffset.x, y), mist)) +
            getShaftIntensity(moonOffset.x / moonDistance) * moonOffset.y * moonlight * SHAFT_COLOR
      : color;
}

// Returns the light from one firefly that is centerDistance cells away.
float3 shadeFirefly(float centerDistance, float4 random, float y) {
  const float MIN_BLINK_CYCLES = 12.0;
  const float MAX_BLINK_CYCLES = 24.0;
  const float BLINK_BIAS = 0.4;  // Keeps a firefly lit for more than half of each cycle.
  const float CORE_INTENSITY = 0.001;
  const float CORE_RADIUS_SQUARED = 0.0002;
  const float GLOW_INTENSITY = 0.3;
  const float MIN_SIZE = 0.15;
  float blinkCycles = floor(mix(MIN_BLINK_CYCLES, MAX_BLINK_CYCLES, random.z));
  float blink = saturate(sin(getLoopAngle(blinkCycles) + random.x * TAU) + BLINK_BIAS);
  float falloff = 1.0 - centerDistance / FIREFLY_EXTENT;
  float core = CORE_INTENSITY / (centerDistance * centerDistance + CORE_RADIUS_SQUARED);
  float size = mix(MIN_SIZE, 1.0, random.w * random.w);
  float fade = saturate((y - FIREFLY_MIN_Y) / FIREFLY_FADE_HEIGHT);
  return FIREFLY_COLOR * (saturate((core + GLOW_INTENSITY * falloff) * falloff * size * blink) *
                          fade);
}

// Returns the light from a grid with one firefly per cell.
float3 shadeFireflies(float2 position, float y) {
  const float2 PATH_CYCLES = float2(5, 7);
  float2 grid = position / (sceneUnit * FIREFLY_CELL_SIZE);
  float4 random = hashCell(floor(grid));
  float2 center = sin((phase * PATH_CYCLES + random.xy) * TAU) * (0.5 - FIREFLY_EXTENT) + 0.5;
  float centerDistance = distance(fract(grid), center);
  return centerDistance < FIREFLY_EXTENT ? shadeFirefly(centerDistance, random, y) : BLACK;
}

half4 main(float2 position) {
  float y = position.y / resolution.y * (parallax * FOREST_PARALLAX + 1.0);
  float coverage = getSpruceCoverage(position.x, y);
  float3 color = coverage < 1.0
      ? mix(drawBackground(position, y), SPRUCE_COLOR, coverage)
      : SPRUCE_COLOR;
  color = y > FIREFLY_MIN_Y ? color + shadeFireflies(position, y) : color;
  return half4(color, 1.0);
}
`;
