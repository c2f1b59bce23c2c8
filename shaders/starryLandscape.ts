// The ground of the Starry Night scene: snow-capped peaks, hills, a meadow and a lit cabin.
// Lengths are in canvas heights, and point is measured from the bottom center with y up.

export const starryLandscapeSource = `
const float3 LIT_SNOW_COLOR = float3(0.27, 0.34, 0.52);
const float3 SHADED_SNOW_COLOR = float3(0.095, 0.135, 0.28);
const float3 LIT_ROCK_COLOR = float3(0.085, 0.115, 0.225);
const float3 SHADED_ROCK_COLOR = float3(0.030, 0.046, 0.120);
const float3 HAZE_COLOR = float3(0.060, 0.105, 0.205);
const float3 HILL_COLOR = float3(0.026, 0.044, 0.108);
const float3 MEADOW_COLOR = float3(0.010, 0.014, 0.038);
const float3 WINDOW_COLOR = float3(1.0, 0.68, 0.32);

const float MAX_MOUNTAIN_HEIGHT = 0.265;
const float HAZE_BOTTOM = 0.12;  // Haze hides the sky and the mountains below this height.
const float HAZE_TOP = 0.215;
const float2 CABIN_POSITION = float2(0.12, 0.083);
const float CABIN_HEIGHT = 0.027;
const float CABIN_BOUNDS_RADIUS = 2.4;  // Cabin heights.

// Returns the color of a peak that is lit from the left. offset is measured from its summit with y
// down, and altitude from the bottom edge of the canvas.
float3 shadePeak(float2 offset, float altitude, float seed) {
  const float4 BEND_FREQUENCIES = float4(17.0, 41.0, 97.0, 211.0);
  const float4 BEND_AMPLITUDES = float4(0.8, 0.4, 0.16, 0.07);
  const float4 RIB_FREQUENCIES = float4(1.3, 2.9, 6.1, 13.7);
  const float4 RIB_DEPTHS = float4(0.05, 0.05, 0.036, 0.018);
  const float4 RIB_SHADING = float4(0.24, 0.16, 0.08, 0.0);
  const float RIB_ORIGIN_HEIGHT = 0.02;  // Ribs radiate from a point above the summit.
  const float RIB_BEND = 0.35;  // Fraction of the spur's bends that the ribs follow.
  const float FACET_SHARPNESS = 60.0;
  const float SPUR_LEAN = 0.51;  // Exceeds the mean bend, so the spur descends to the right.
  const float FACE_LIGHT = 0.55;
  const float LOWEST_SNOW_ALTITUDE = 0.132;
  float bend = dot(abs(fract(altitude * BEND_FREQUENCIES + seed) - 0.5), BEND_AMPLITUDES);
  float spurOffset = offset.x + (bend - SPUR_LEAN) * offset.y;
  float ribSlope = mix(offset.x, spurOffset, RIB_BEND) / (offset.y + RIB_ORIGIN_HEIGHT);
  float4 ribs = fract(ribSlope * RIB_FREQUENCIES + seed) - 0.5;
  // The product is 0 at each crest and gully, which anti-aliases both edges of a facet.
  float4 facets = saturate(ribs * (0.5 - abs(ribs)) * FACET_SHARPNESS + 0.5);
  float light = saturate(0.5 - spurOffset * resolution.y) * FACE_LIGHT + dot(facets, RIB_SHADING);
  float snowDepth = altitude - LOWEST_SNOW_ALTITUDE - dot(abs(ribs), RIB_DEPTHS);
  float3 color = mix(mix(SHADED_ROCK_COLOR, LIT_ROCK_COLOR, light),
                     mix(SHADED_SNOW_COLOR, LIT_SNOW_COLOR, light),
                     saturate(snowDepth * resolution.y * 0.5));
  return mix(HAZE_COLOR, color, smoothstep(HAZE_BOTTOM, HAZE_TOP, altitude));
}

// Draws four interleaved grids with one peak per cell. The highest slope at each x is visible.
float3 drawMountains(float3 color, float2 point) {
  const float4 PEAK_SPACINGS = float4(0.53, 0.41, 0.37, 0.29);
  const float4 LAYOUT_SEEDS = float4(20.27, 31.79, 45.53, 57.2);
  const float4 MAX_SUMMITS = float4(0.262, 0.245, 0.222, 0.2);
  const float SUMMIT_VARIATION = 0.04;
  const float4 SLOPES = float4(0.78, 0.72, 0.66, 0.5);
  const float4 NEARNESS_WEIGHTS = float4(1.0, 1.6, 2.4, 3.5);
  const float ROUGHNESS_FREQUENCY = 11.0;
  const float ROUGHNESS = 0.02;
  float4 columns = point.x / PEAK_SPACINGS + LAYOUT_SEEDS;
  float4 random = hashIndices(floor(columns));
  float4 xOffsets = (fract(columns) - 0.5) * PEAK_SPACINGS;
  float4 yOffsets = MAX_SUMMITS - random * SUMMIT_VARIATION - point.y;
  float4 depths = yOffsets - abs(xOffsets) * SLOPES -
                  sampleRidge(point.x * ROUGHNESS_FREQUENCY) * ROUGHNESS;
  // Lower peaks are nearer, so their weights make them overlap the feet of higher peaks.
  float4 priorities = depths * NEARNESS_WEIGHTS;
  float2 pairMaxima = max(priorities.xy, priorities.zw);
  float priority = max(pairMaxima.x, pairMaxima.y);
  float4 mask = step(priority, priorities);
  return priority > 0.0
      ? mix(color,
            shadePeak(float2(dot(mask, xOffsets), dot(mask, yOffsets)), point.y, dot(mask, random)),
            saturate(priority * resolution.y))
      : color;
}

// Returns the signed distance to four firs beside the cabin, positive inside.
float getFirDistance(float2 point) {
  const float4 TRUNK_X = float4(-1.35, 1.0, 1.5, 1.95);
  const float4 TIP_Y = float4(0.95, 1.7, 1.25, 0.75);
  const float TIER_FREQUENCY = 6.0;
  const float CORE_SLOPE = 0.13;
  const float BRANCH_SLOPE = 0.2;
  float4 depths = TIP_Y - point.y;
  float4 trunkDistances = abs(point.x - TRUNK_X);
  float4 branches = abs(fract((depths - trunkDistances) * TIER_FREQUENCY) - 0.5);
  float4 margins = depths * (CORE_SLOPE + BRANCH_SLOPE * branches) - trunkDistances;
  return max(max(margins.x, margins.y), max(margins.z, margins.w));
}

// Draws an A-frame cabin with a lit gable. point is in cabin heights from its floor center, y up.
float3 drawCabin(float3 color, float2 point) {
  const float ROOF_SLOPE = 1.6;
  const float ROOF_THICKNESS = 0.3;
  const float SILL_HEIGHT = 0.08;
  const float TRANSOM_HEIGHT = 0.36;
  const float FRAME_WIDTH = 0.05;
  const float WINDOW_INTENSITY = 0.74;
  const float GLOW_INTENSITY = 0.2;
  const float GLOW_EXPONENT = 5.0;
  float sharpness = CABIN_HEIGHT * resolution.y;
  float roofDistance = 1.0 - ROOF_SLOPE * abs(point.x) - point.y;
  float frameDistance = min(abs(point.x), abs(point.y - TRANSOM_HEIGHT)) * 2.0 - FRAME_WIDTH;
  float windowDistance = min(min(roofDistance - ROOF_THICKNESS, point.y - SILL_HEIGHT),
                             frameDistance);
  float silhouette = saturate(max(roofDistance, getFirDistance(point) * 2.0) * sharpness + 0.5);
  float glow = pow(saturate(1.0 - length(point) / CABIN_BOUNDS_RADIUS), GLOW_EXPONENT);
  float light = WINDOW_INTENSITY * saturate(windowDistance * sharpness + 0.5) +
                GLOW_INTENSITY * glow;
  return mix(color, MEADOW_COLOR, silhouette) + WINDOW_COLOR * light;
}

float3 drawHills(float3 color, float2 point) {
  const float HILL_FREQUENCY = 1.9;
  const float HILL_SEED = 8.3;
  const float MEADOW_FREQUENCY = 6.0;
  const float HAZE_PER_DEPTH = 14.0;
  // Components: hills, meadow.
  const float2 BASES = float2(0.085, 0.062);
  const float2 HEIGHTS = float2(0.065, 0.022);
  float2 profiles = float2(sampleRidge(point.x * HILL_FREQUENCY + HILL_SEED),
                           cos((point.x - CABIN_POSITION.x) * MEADOW_FREQUENCY));
  float2 depths = BASES + HEIGHTS * profiles - point.y;
  float2 coverage = saturate(depths * (resolution.y * EDGE_SHARPNESS));
  color = mix(color, mix(HILL_COLOR, HAZE_COLOR, depths.x * HAZE_PER_DEPTH), coverage.x);
  return mix(color, MEADOW_COLOR, coverage.y);
}

float3 drawLandscape(float3 color, float2 point) {
  const float MAX_HILL_HEIGHT = 0.15;
  color = point.y > HAZE_BOTTOM ? drawMountains(color, point) : color;
  color = point.y < MAX_HILL_HEIGHT ? drawHills(color, point) : color;
  return distance(point, CABIN_POSITION) < CABIN_BOUNDS_RADIUS * CABIN_HEIGHT
      ? drawCabin(color, (point - CABIN_POSITION) / CABIN_HEIGHT)
      : color;
}
`;
