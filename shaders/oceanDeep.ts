import { oceanAnimalsSource } from './oceanAnimals';

// Ocean Deep: rays and jellyfish between a sunlit surface and a kelp bed.
// Layers, back to front: water and surface caustics, two reefs, light shafts, rays, fish,
// jellyfish, kelp.
// Motions: caustics ripple, shafts sway, animals swim, kelp sways in one current.
// Lengths are in canvas heights unless stated otherwise.

export const oceanDeepSource = `
${oceanAnimalsSource}
const float3 SHALLOW_COLOR = float3(0.012, 0.185, 0.30);
const float3 DEEP_COLOR = float3(0.008, 0.112, 0.23);
const float3 SUNLIGHT_COLOR = float3(0.22, 0.72, 0.78);
const float3 REEF_COLOR = float3(0.004, 0.040, 0.095);
const float3 FAR_KELP_COLOR = float3(0.004, 0.085, 0.15);
const float3 KELP_TIP_COLOR = float3(0.003, 0.055, 0.08);
const float3 KELP_LIGHT_PER_HEIGHT = float3(0.0, 0.07, 0.06);

const float FOREGROUND_PARALLAX = 0.035;  // Canvas heights.
const float2 SHAFT_ORIGIN = float2(0.1, -0.3);  // From the top center.
const float4 SHAFT_CYCLES = float4(3, -5, 7, -9);
const float SURFACE_DEPTH = 0.18;
const float4 SURFACE_SWELL_CYCLES = float4(9, 11, -14, 13);
const float4 CAUSTIC_CYCLES = float4(-7, 8, 10, -6);

const float MAX_REEF_HEIGHT = 0.18;
const float KELP_CYCLES = 9.0;
const float CENTER_KELP_HEIGHT = 0.12;
const float EDGE_KELP_GAIN = 0.42;  // Height added to a stalk at a side edge.
const float2 KELP_OVERHANG = float2(0.06, 0.075);  // Extent of the blades beyond a stalk's tip.

// Returns the intensity of the light shafts. point is measured from the top center.
float getShaftIntensity(float2 point) {
  const float4 FREQUENCIES = float4(11.0, 21.0, 37.0, 67.0);
  const float4 AMPLITUDES = float4(0.17, 0.17, 0.12, 0.06);
  const float SURFACE_ATTENUATION = 3.4;
  const float DISTANCE_ATTENUATION = 10.0;
  float2 offset = point - SHAFT_ORIGIN;
  float4 waves = sin(offset.x / offset.y * FREQUENCIES + getLoopAngles(SHAFT_CYCLES));
  float beams = dot(waves, AMPLITUDES) + 0.5;
  return beams * beams / (dot(point, point) * DISTANCE_ATTENUATION + SURFACE_ATTENUATION);
}

// Returns the signed intensity of the caustics on the surface, which is seen from below.
float getCausticIntensity(float2 point) {
  const float FOCAL_LENGTH = 0.42;
  const float VANISHING_Y = 0.27;
  const float SWELL_FREQUENCY = 11.0;
  const float WAVE_FREQUENCY = 14.0;
  const float LINE_WIDTH_SQUARED = 0.11;
  const float LINE_WEIGHT = 0.3;
  const float MEAN_PATTERN = 0.32;
  const float INTENSITY = 0.2;
  float2 plane = float2(point.x, FOCAL_LENGTH) / (VANISHING_Y - point.y);
  float4 swell = sampleWaveNoise(plane.yx, float2(SWELL_FREQUENCY),
                                 getLoopAngles(SURFACE_SWELL_CYCLES));
  float4 waves = sampleWaveNoise(plane, float2(WAVE_FREQUENCY),
                                 swell + getLoopAngles(CAUSTIC_CYCLES));
  // Bright lines follow the zero crossings of two fields, and are brightest where they intersect.
  float2 fields = waves.xz + waves.yw;
  float2 lines = LINE_WIDTH_SQUARED / (fields * fields + LINE_WIDTH_SQUARED);
  float fade = smoothstep(0.0, SURFACE_DEPTH, SURFACE_DEPTH - point.y);
  return ((lines.x + lines.y) * LINE_WEIGHT + lines.x * lines.y - MEAN_PATTERN) * fade * INTENSITY;
}

// Draws a far and a near kelp stalk. rootOffsets is in grid cells, and tipOffsets is the height
// above each stalk's tip.
float3 drawStalks(float3 color, float2 rootOffsets, float2 tipOffsets, float2 random) {
  const float2 BLADE_FREQUENCIES = float2(38.0, 25.0);
  const float SWAY_FREQUENCY = 13.0;
  const float SHARPNESS = 0.018;
  // Lengths in cells.
  const float SWAY_AMPLITUDE = 0.1;
  const float STALK_HALF_WIDTH = 0.009;
  const float MIN_BLADE_LENGTH = 0.2;
  const float BLADE_LENGTH_VARIATION = 0.16;
  // Slopes and lengths in blade intervals.
  const float BLADE_RISE = 5.4;
  const float CURRENT_SKEW = 1.3;  // Blades lie flatter on the downstream side.
  const float FLUTTER_FREQUENCY = 21.0;
  const float FLUTTER_AMPLITUDE = 0.17;
  const float TIP_CLEARANCE = 0.25;
  float2 angles = random * TAU + tipOffsets * SWAY_FREQUENCY - getLoopAngle(KELP_CYCLES);
  float2 offsets = rootOffsets + sin(angles) * SWAY_AMPLITUDE;
  float2 distances = abs(offsets);
  // Each integer interval of blades is one blade, and 0 is the top. Blades alternate sides.
  float2 blades = tipOffsets * BLADE_FREQUENCIES - distances * BLADE_RISE + offsets * CURRENT_SKEW +
                  sin(distances * FLUTTER_FREQUENCY + angles * 2.0) * FLUTTER_AMPLITUDE +
                  step(0.0, offsets) * 0.5;
  float2 progress = distances /
      (fract(floor(blades) * GOLDEN_RATIO + random) * BLADE_LENGTH_VARIATION + MIN_BLADE_LENGTH);
  float2 margins = max(progress - progress * progress - abs(fract(blades) - 0.5),
                       (STALK_HALF_WIDTH - distances) * BLADE_RISE);
  float2 coverage = saturate(min(margins, -TIP_CLEARANCE - blades) * (resolution.y * SHARPNESS) +
                             0.5);
  return mix(mix(color, FAR_KELP_COLOR, coverage.x),
             KELP_TIP_COLOR + KELP_LIGHT_PER_HEIGHT * tipOffsets.y, coverage.y);
}

// Draws a far and a near grid with one kelp stalk per cell, taller toward the side edges. The grids
// start at opposite edges, which frames any canvas without mirroring it.
float3 drawKelp(float3 color, float2 point, float halfWidth) {
  const float2 EDGE_COLUMNS = float2(23.2, 8.36);  // Grid coordinate at each starting edge.
  const float2 STALK_SPACINGS = float2(0.088, 0.138);
  const float MIN_HEIGHT_SCALE = 0.45;
  float2 columns = (point.x + float2(-halfWidth, halfWidth)) / STALK_SPACINGS + EDGE_COLUMNS;
  float2 random = fract(floor(columns) * GOLDEN_RATIO);
  float2 rootOffsets = fract(columns) - 0.5;
  float2 edgeWeights = min(abs(point.x - rootOffsets * STALK_SPACINGS) / halfWidth, 1.0);
  float2 tipOffsets = point.y - (edgeWeights * edgeWeights * EDGE_KELP_GAIN + CENTER_KELP_HEIGHT) *
                                    (random * (1.0 - MIN_HEIGHT_SCALE) + MIN_HEIGHT_SCALE);
  return min(tipOffsets.x, tipOffsets.y) < KELP_OVERHANG.y
      ? drawStalks(color, rootOffsets, tipOffsets, random)
      : color;
}

// Draws the far and near reefs. point is measured from the bottom center, y up.
float3 drawReefs(float3 color, float2 point) {
  const float4 BOULDER_FREQUENCIES = float4(7.0, 19.0, 47.0, 113.0);
  const float4 BOULDER_HEIGHTS = float4(0.06, 0.024, 0.009, 0.003);
  // Components: far, near.
  const float2 SEEDS = float2(0.4, -0.7);
  const float2 BASES = float2(0.084, 0.02);
  const float2 EDGE_WIDTHS = float2(0.005, 0.002);
  const float NEAR_OPACITY = 0.5;
  float4 angles = point.x * BOULDER_FREQUENCIES;
  float2 heights = float2(dot(abs(sin(angles + SEEDS.x)), BOULDER_HEIGHTS),
                          dot(abs(sin(angles + SEEDS.y)), BOULDER_HEIGHTS)) + BASES;
  float2 coverage = saturate((heights - point.y) / EDGE_WIDTHS);
  return mix(color, REEF_COLOR, dot(coverage, float2(point.y * 2.0, NEAR_OPACITY)));
}

// Draws the caustics and the rays below them. point is measured from the top center.
float3 drawSurface(float3 color, float2 point) {
  return drawRays(color + getCausticIntensity(point) * SUNLIGHT_COLOR,
                  (point - float2(0.0, RAY_DEPTH)) / RAY_HALF_SPAN);
}

// Draws the reefs, jellyfish and kelp. point is measured from the bottom center, y up.
float3 drawDepths(float3 color, float2 point) {
  color = point.y < MAX_REEF_HEIGHT ? drawReefs(color, point) : color;
  color = point.y > MIN_JELLYFISH_HEIGHT ? drawJellyfishColumns(color, point) : color;
  float halfWidth = resolution.x / resolution.y * 0.5;
  float maxEdgeWeight = min((abs(point.x) + KELP_OVERHANG.x) / halfWidth, 1.0);
  return point.y < maxEdgeWeight * maxEdgeWeight * EDGE_KELP_GAIN +
         (CENTER_KELP_HEIGHT + KELP_OVERHANG.y)
      ? drawKelp(color, point, halfWidth)
      : color;
}

half4 main(float2 position) {
  float2 point = (position - resolution * float2(0.5, 0.0)) / resolution.y;
  float2 scrolledPoint = float2(point.x, 1.0 - point.y - parallax * FOREGROUND_PARALLAX);
  float3 color = mix(SHALLOW_COLOR, DEEP_COLOR, point.y * (2.0 - point.y)) +
                 getShaftIntensity(point) * SUNLIGHT_COLOR;
  color = point.y < SURFACE_DEPTH ? drawSurface(color, point) : color;
  color = abs(scrolledPoint.y - SCHOOL_HEIGHT) < SCHOOL_HALF_HEIGHT
      ? drawSchools(color, scrolledPoint - float2(0.0, SCHOOL_HEIGHT))
      : color;
  color = scrolledPoint.y < MAX_JELLYFISH_HEIGHT ? drawDepths(color, scrolledPoint) : color;
  return half4(color, 1.0);
}
`;
