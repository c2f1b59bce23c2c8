// Ocean Deep: jellyfish between a sunlit surface and a kelp bed.
// Layers, back to front: water and surface caustics, two reefs, light shafts, marine snow, a school
// of fish, jellyfish, kelp.
// Motions: caustics ripple, shafts sway, snow sinks, fish swim, jellyfish pulse, kelp sways.

export const oceanDeepSource = `
const float3 SHALLOW_COLOR = float3(0.012, 0.185, 0.30);
const float3 DEEP_COLOR = float3(0.008, 0.088, 0.20);
const float3 SUNLIGHT_COLOR = float3(0.22, 0.72, 0.78);
const float3 REEF_COLOR = float3(0.004, 0.040, 0.095);
const float3 FAR_KELP_COLOR = float3(0.004, 0.066, 0.125);
const float3 NEAR_KELP_COLOR = float3(0.003, 0.026, 0.050);
const float3 BELL_COLOR = float3(0.25, 0.70, 0.90);
const float3 ORGAN_COLOR = float3(0.42, 0.09, 0.30);
const float3 ARM_COLOR = float3(0.24, 0.14, 0.32);
const float3 JELLYFISH_GLOW_COLOR = float3(0.06, 0.06, 0.22);

const float2 SHAFT_ORIGIN = float2(0.1, -0.3);  // Scene units from the top center.
const float4 SHAFT_CYCLES = float4(3, -5, 7, -9);
const float SURFACE_DEPTH = 0.19;  // Scene units.
const float4 SURFACE_SWELL_CYCLES = float4(9, 11, -14, 13);
const float4 CAUSTIC_CYCLES = float4(-7, 8, 10, -6);

const float SNOW_CELL_SIZE = 28.0;  // dp
const float SNOW_ROW_COUNT = 13.0;  // Period of the pattern, and rows that it sinks per loop.
const float SNOW_EXTENT = 0.07;  // Maximum particle radius as a fraction of its cell.

const float SCHOOL_Y = 0.29;  // Fraction of the canvas height.
const float SCHOOL_HALF_HEIGHT = 0.058;  // Canvas heights.
const float2 FISH_CELL_SIZE = float2(0.03, 0.012);  // Canvas heights.
const float FISH_COLUMN_COUNT = 48.0;  // Period of the pattern, and columns that it moves per loop.

// Components: near x, near y, far x, far y, as fractions of the canvas from its center.
const float4 JELLYFISH_CENTERS = float4(0.16, 0.05, -0.22, -0.05);
const float4 DRIFT_AMPLITUDES = float4(0.04, 0.025, 0.025, 0.018);
const float4 DRIFT_CYCLES = float4(1, -2, -2, 3);
const float2 BELL_RADII = float2(0.045, 0.022);  // Near, far, in scene units.
const float JELLYFISH_BAND_CENTER = 0.05;  // Scene units below the canvas center.
const float JELLYFISH_BAND_HALF_HEIGHT = 0.2;  // Scene units.
const float JELLYFISH_TILT = 0.28;  // Tangent of the tilt angle.
const float PULSE_CYCLES = 26.0;
const float2 JELLYFISH_BOUNDS_RADII = float2(2.3, 4.1);  // Bell radii.
const float BELL_OFFSET = 1.7;  // Bell radii from the center of the bounds to the bell.

const float FOREGROUND_PARALLAX = 30.0;

// Seabed lengths are in canvas heights. Kelp components: two far stalks, then two near stalks.
const float MAX_REEF_HEIGHT = 0.21;
const float KELP_CYCLES = 9.0;
const float KELP_BLADE_SPACING = 0.045;
const float4 KELP_ROOTS = float4(0.5, 2.3, 0.2, 1.4);  // Blade spacings from the side edge.
const float4 KELP_BLADE_COUNTS = float4(11, 5, 8, 4);
const float RIGHT_KELP_OFFSET = 0.11;
const float2 KELP_BOUNDS_SIZE = float2(0.25, 0.88);  // Legs of a triangle in the bottom corner.
const float MAX_KELP_X = 0.156;

// Returns the intensity of the light shafts. point is in scene units from the top center.
float getShaftIntensity(float2 point) {
  const float4 FREQUENCIES = float4(11.0, 21.0, 37.0, 67.0);
  const float4 AMPLITUDES = float4(0.17, 0.17, 0.12, 0.06);
  float2 offset = point - SHAFT_ORIGIN;
  float4 waves = sin(offset.x / offset.y * FREQUENCIES + getLoopAngles(SHAFT_CYCLES));
  float beams = dot(waves, AMPLITUDES) + 0.5;
  return beams * beams / (dot(point, point) * 11.0 + 3.3);
}

// Returns the signed intensity of the caustics on the surface, which is seen from below.
float getCausticIntensity(float2 point) {
  float2 plane = float2(point.x, 0.42) / (0.27 - point.y);
  float4 swell = sampleWaveNoise(plane.yx * 11.0, getLoopAngles(SURFACE_SWELL_CYCLES));
  float4 waves = sampleWaveNoise(plane * 14.0, swell * 0.9 + getLoopAngles(CAUSTIC_CYCLES));
  // Bright lines follow the zero crossings of two fields, and are brightest where they intersect.
  float2 fields = waves.xz + waves.yw;
  float2 lines = 1.0 / (fields * fields * 9.0 + 1.0);
  float fade = smoothstep(0.0, SURFACE_DEPTH, SURFACE_DEPTH - point.y);
  return ((lines.x + lines.y) * 0.3 + lines.x * lines.y - 0.32) * fade * 0.22;
}

// Returns the intensity of the marine snow, with one particle per grid cell.
float getSnowIntensity(float2 position) {
  float2 grid = position / SNOW_CELL_SIZE;
  grid.y = mod(grid.y - phase * SNOW_ROW_COUNT, SNOW_ROW_COUNT);
  float4 random = hashCell(floor(grid));
  float centerDistance = length(getParticleOffset(grid, random, SNOW_EXTENT));
  return max(random.z - centerDistance / SNOW_EXTENT, 0.0) * random.w;
}

// Draws a school of fish, one per grid cell. point is in canvas heights from the school's center.
float3 drawSchool(float3 color, float2 point) {
  float2 grid = float2(point.x, point.y + sin(point.x * 7.0 + 0.6) * 0.022) / FISH_CELL_SIZE;
  float rowIndex = floor(grid.y);
  grid.x = mod(grid.x + rowIndex * 0.37 - phase * FISH_COLUMN_COUNT, FISH_COLUMN_COUNT);
  float4 random = hashCell(floor(grid));
  // The body spans x from -0.6 to 1 and the tail from -1 to -0.6.
  float2 fishPoint = getParticleOffset(grid, random, 0.3) / mix(0.19, 0.3, random.z);
  float halfHeight = max((fishPoint.x + 0.7) * (1.0 - fishPoint.x), (-0.55 - fishPoint.x) * 1.2);
  float coverage = saturate(min(halfHeight - abs(fishPoint.y), fishPoint.x + 1.1) * 4.0);
  // Three schools per period, each thinning toward its outer rows.
  float density = 0.55 + 0.45 * sin(floor(grid.x) * (TAU * 3.0 / FISH_COLUMN_COUNT));
  float isPresent = step(random.w + abs(rowIndex + 0.5) * 0.36, density * 1.25);
  return mix(color, REEF_COLOR, coverage * isPresent * 0.55);
}

// Returns the light from the bell. edgeDistance is the height above its lower edge in bell radii.
float3 shadeBell(float2 point, float edgeDistance, float radius) {
  float radial = length(point * float2(1.0, 1.1));
  float coverage = saturate(min(1.0 - radial, edgeDistance) * radius);
  float longitude = point.x * inversesqrt(max(1.0 - point.y * point.y * 1.2, 0.02));
  float canals = smoothstep(0.7, 1.0, cos(longitude * 16.0)) * radial;
  float rim = 0.5 * pow(radial, 8.0) + 0.4 * exp(edgeDistance * -15.0);
  float2 organOffset = (point + float2(0.0, 0.28)) * float2(2.0, 3.4);
  float organ = exp(-dot(organOffset, organOffset));
  return (BELL_COLOR * (0.03 + rim + 0.12 * canals) + ORGAN_COLOR * organ) * coverage;
}

// Returns the light from four tentacles and four oral arms.
float3 shadeTentacles(float2 point, float pulseAngle, float radius) {
  const float4 TENTACLE_ROOTS = float4(-0.85, -0.42, 0.45, 0.86);
  const float4 TENTACLE_LENGTHS = float4(4.6, 5.6, 5.2, 4.2);
  const float4 ARM_ROOTS = float4(-0.2, -0.06, 0.08, 0.2);
  const float4 ARM_LENGTHS = float4(2.4, 3.4, 3.0, 2.2);
  float4 swayAngles = point.y * float4(1.5, 1.9, 1.3, 1.7) + float4(0.0, 1.2, 2.1, 3.9);
  float4 sway = sin(swayAngles - pulseAngle) * (point.y * 0.07);
  float4 ruffles = sin(point.y * float4(13.0, 17.0, 11.0, 15.0) - pulseAngle) * 0.035;
  float4 tentacleDistances = abs(point.x - TENTACLE_ROOTS * (1.0 - point.y * 0.09) - sway);
  float4 armDistances = abs(point.x - ARM_ROOTS - sway.wzyx - ruffles);
  float tentacles = dot(max(0.55 - tentacleDistances * (radius * 0.7), 0.0),
                        max(1.0 - point.y / TENTACLE_LENGTHS, 0.0));
  float arms = dot(max(1.0 - armDistances * 11.0, 0.0), max(1.0 - point.y / ARM_LENGTHS, 0.0));
  return BELL_COLOR * tentacles + ARM_COLOR * arms;
}

// Returns the light from a jellyfish. boundsPoint is inside the unit circle; radius is the bell
// radius in dp.
float3 shadeJellyfish(float2 boundsPoint, float radius, float pulseOffset) {
  float2 point = boundsPoint * JELLYFISH_BOUNDS_RADII + float2(0.0, BELL_OFFSET);
  float fade = 1.0 - dot(boundsPoint, boundsPoint);
  float3 glow = JELLYFISH_GLOW_COLOR * (fade * fade / (dot(point, point) * 0.7 + 0.8));
  float pulseAngle = getLoopAngle(PULSE_CYCLES) + pulseOffset;
  point.x /= sin(pulseAngle - point.y * 1.4) * 0.09 + 1.0;
  float edgeDistance = cos(point.x * 22.0) * 0.015 - point.x * point.x * 0.16 - point.y + 0.25;
  bool isBelowBell = edgeDistance <= 0.0 && abs(point.x) < 1.1;
  return glow + (edgeDistance > 0.0 ? shadeBell(point, edgeDistance, radius) : BLACK) +
         (isBelowBell ? shadeTentacles(point, pulseAngle, radius) : BLACK);
}

// Returns the light from both jellyfish. position is relative to the canvas center.
float3 shadeJellyfishPair(float2 position, float unit) {
  float4 drift = sin(getLoopAngles(DRIFT_CYCLES)) * DRIFT_AMPLITUDES;
  float4 offsets = (position.xyxy - (JELLYFISH_CENTERS + drift) * resolution.xyxy) / unit;
  float4 tilted = offsets + offsets.yxwz * (JELLYFISH_TILT * float4(1.0, -1.0, 1.0, -1.0));
  float4 points = tilted / (BELL_RADII.xxyy * JELLYFISH_BOUNDS_RADII.xyxy);
  return (length(points.xy) < 1.0 ? shadeJellyfish(points.xy, BELL_RADII.x * unit, 0.0) : BLACK) +
         (length(points.zw) < 1.0 ? shadeJellyfish(points.zw, BELL_RADII.y * unit, 2.0) * 0.55
                                  : BLACK);
}

// Returns the coverage of four kelp stalks. offsets holds the horizontal distance from each root
// and y the height above the bottom edge, both in blade spacings.
float4 getKelpCoverage(float4 offsets, float y) {
  const float4 STALK_PHASES = float4(0.0, 0.37, 0.61, 0.83);
  const float STALK_HALF_WIDTH = 0.03;
  float4 sway = sin(y * 0.55 - getLoopAngle(KELP_CYCLES) + STALK_PHASES * 4.0);
  float4 stalkOffsets = sway * (y * 0.045) + offsets;
  float4 distances = abs(stalkOffsets);
  // Each integer interval of blades is one blade. Blades alternate sides and curve upward.
  float4 blades = y - distances * (distances * 1.3 + 1.2) + sin(distances * 9.0 + y * 2.0) * 0.09 +
                  step(0.0, stalkOffsets) * 0.5 + STALK_PHASES;
  float4 bladeMargins = distances * (1.3 - distances * 1.5) - abs(fract(blades) - 0.5);
  float4 margins = min(max(bladeMargins, (STALK_HALF_WIDTH - distances) * 3.0),
                       KELP_BLADE_COUNTS - 0.15 - blades);
  return saturate(margins * (resolution.y * KELP_BLADE_SPACING * 0.55) + 0.5);
}

// Draws the kelp beside a side edge. point is in blade spacings from the bottom corner, y up.
float3 drawKelp(float3 color, float2 point) {
  float4 coverage = getKelpCoverage(point.x - KELP_ROOTS, point.y);
  color = mix(color, FAR_KELP_COLOR, max(coverage.x, coverage.y) * 0.85);
  return mix(color, NEAR_KELP_COLOR, max(coverage.z, coverage.w));
}

// Draws the far and near reefs. point is in canvas heights from the bottom center, y up.
float3 drawReefs(float3 color, float2 point) {
  const float4 BOULDER_FREQUENCIES = float4(7.0, 19.0, 47.0, 113.0);
  const float4 BOULDER_HEIGHTS = float4(0.06, 0.024, 0.009, 0.003);
  float4 angles = point.x * BOULDER_FREQUENCIES;
  float2 heights = float2(dot(abs(sin(angles + 0.4)), BOULDER_HEIGHTS) + 0.11,
                          dot(abs(sin(angles - 0.7)), BOULDER_HEIGHTS) + 0.035);
  float2 coverage = smoothstep(float2(0.0), float2(0.006, 0.002), heights - point.y);
  return mix(color, REEF_COLOR, dot(coverage, float2(point.y * 2.0, 0.7)));
}

half4 main(float2 position) {
  float unit = getSceneUnit();
  float2 point = (position - resolution * float2(0.5, 0.0)) / unit;
  float2 centered = position - resolution * 0.5 + float2(0.0, getParallax() * FOREGROUND_PARALLAX);
  float2 seabedPoint = centered / resolution.y * float2(1.0, -1.0) + float2(0.0, 0.5);

  float sunlight = getShaftIntensity(point) +
                   (point.y < SURFACE_DEPTH ? getCausticIntensity(point) : 0.0);
  float3 color = mix(DEEP_COLOR, SHALLOW_COLOR, seabedPoint.y * seabedPoint.y);
  color = seabedPoint.y < MAX_REEF_HEIGHT ? drawReefs(color, seabedPoint) : color;
  color += (sunlight + getSnowIntensity(centered)) * SUNLIGHT_COLOR;
  float2 schoolPoint = seabedPoint - float2(0.0, 1.0 - SCHOOL_Y);
  color = abs(schoolPoint.y) < SCHOOL_HALF_HEIGHT ? drawSchool(color, schoolPoint) : color;
  color += abs(centered.y / unit - JELLYFISH_BAND_CENTER) < JELLYFISH_BAND_HALF_HEIGHT
      ? shadeJellyfishPair(centered, unit)
      : BLACK;

  // The right kelp bed is the left bed mirrored and lowered.
  float2 kelpPoint = float2((resolution.x * 0.5 - abs(centered.x)) / resolution.y,
                            seabedPoint.y + (centered.x > 0.0 ? RIGHT_KELP_OFFSET : 0.0));
  color = dot(kelpPoint, 1.0 / KELP_BOUNDS_SIZE) < 1.0 && kelpPoint.x < MAX_KELP_X
      ? drawKelp(color, kelpPoint / KELP_BLADE_SPACING)
      : color;
  return ditherColor(color, position);
}
`;
