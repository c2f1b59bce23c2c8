// The animals of the Ocean Deep scene: manta rays, schools of fish and jellyfish. Each kind repeats
// along x, so a wider canvas shows more of them.
// Lengths are in canvas heights unless stated otherwise.

export const oceanAnimalsSource = `
const float3 SILHOUETTE_COLOR = float3(0.004, 0.055, 0.125);
const float3 BELL_COLOR = float3(0.23, 0.64, 0.84);
const float3 ORGAN_COLOR = float3(0.42, 0.09, 0.30);
const float3 ARM_COLOR = float3(0.24, 0.14, 0.32);
const float3 JELLYFISH_GLOW_COLOR = float3(0.06, 0.06, 0.22);

const float RAY_DEPTH = 0.112;
const float RAY_HALF_SPAN = 0.064;
const float RAY_SPACING = 13.0;  // Half spans between rays, and the distance swum per loop.
const float WINGBEAT_CYCLES = 20.0;

const float SCHOOL_HEIGHT = 0.72;  // Above the bottom edge.
const float SCHOOL_HALF_HEIGHT = 0.06;
const float2 FISH_CELL_SIZE = float2(0.034, 0.0135);
const float FISH_COLUMN_COUNT = 48.0;  // Period of the pattern, and columns that it moves per loop.

const float JELLYFISH_COLUMN_WIDTH = 0.2;
const float MAX_BELL_RADIUS = 0.046;
const float2 JELLYFISH_DRIFT = float2(0.24, 0.022);  // Amplitudes of the tilt and of the height.
const float2 JELLYFISH_BOUNDS_RADII = float2(1.9, 3.9);  // Bell radii.
const float MIN_JELLYFISH_HEIGHT = 0.2;  // Above the bottom edge, as is the next value.
const float MAX_JELLYFISH_HEIGHT = 0.72;
const float BELL_OFFSET = 1.7;  // Bell radii from the center of the bounds to the bell.
const float PULSE_CYCLES = 26.0;

// Draws a manta ray from below. point is in half spans from its center; it swims toward negative x.
float3 drawRay(float3 color, float2 point) {
  const float WINGBEAT_AMPLITUDE = 0.11;
  const float WINGBEAT_LAG = 1.6;
  // Coefficients of the wing's edges: x as a cubic polynomial of the distance from the spine.
  const float4 LEADING_EDGE = float4(-0.4, 0.1, 0.36, 0.22);
  const float4 TRAILING_EDGE = float4(0.48, -1.15, 1.35, -0.44);
  const float2 FIN_CENTER = float2(-0.42, 0.115);
  const float2 FIN_RADII = float2(0.13, 0.036);
  const float TAIL_LENGTH = 1.15;
  const float TAIL_TAPER = 0.035;
  const float EDGE_WIDTH = 0.025;
  const float OPACITY = 0.6;
  float wingbeat = sin(getLoopAngle(WINGBEAT_CYCLES) - point.x * WINGBEAT_LAG) + 1.0;
  float2 mirrored = float2(point.x, abs(point.y));
  float span = mirrored.y * (wingbeat * WINGBEAT_AMPLITUDE * mirrored.y + 1.0);
  float4 powers = float4(1.0, span, span * span, span * span * span);
  float wing = min(point.x - dot(powers, LEADING_EDGE), dot(powers, TRAILING_EDGE) - point.x);
  float fin = (1.0 - length((mirrored - FIN_CENTER) / FIN_RADII)) * FIN_RADII.y;
  float tail = min((TAIL_LENGTH - point.x) * TAIL_TAPER - mirrored.y, point.x);
  return mix(color, SILHOUETTE_COLOR, saturate(max(wing, max(fin, tail)) / EDGE_WIDTH + 0.5) *
             OPACITY);
}

// Draws a line of rays. point is in half spans from the horizontal center of that line.
float3 drawRays(float3 color, float2 point) {
  const float START_OFFSET = 0.17;  // Fraction of RAY_SPACING.
  const float HALF_LENGTH = 1.5;
  const float2x2 HEADING = float2x2(0.97, -0.24, 0.24, 0.97);
  float x = (fract(point.x / RAY_SPACING + phase + START_OFFSET) - 0.5) * RAY_SPACING;
  return abs(x) < HALF_LENGTH ? drawRay(color, HEADING * float2(x, point.y)) : color;
}

// Draws the fish in one grid cell. random is the cell's hash.
float3 drawFish(float3 color, float2 grid, float4 random) {
  const float MIN_HALF_LENGTH = 0.19;  // Fraction of the cell.
  const float MAX_HALF_LENGTH = 0.3;
  // Positions along the fish, whose nose is at 1.
  const float BODY_END = -0.7;
  const float TAIL_START = -0.55;
  const float TAIL_END = -1.1;
  const float SHARPNESS = 4.0;
  const float OPACITY = 0.7;
  float2 point = getParticleOffset(grid, random, MAX_HALF_LENGTH) /
                 mix(MIN_HALF_LENGTH, MAX_HALF_LENGTH, random.z);
  float halfHeight = max((point.x - BODY_END) * (1.0 - point.x), TAIL_START - point.x);
  float coverage = saturate(min(halfHeight - abs(point.y), point.x - TAIL_END) * SHARPNESS);
  return mix(color, SILHOUETTE_COLOR, coverage * OPACITY);
}

// Draws schools with up to one fish per grid cell. point is in canvas heights from their center.
float3 drawSchools(float3 color, float2 point) {
  const float PATH_FREQUENCY = 7.0;
  const float PATH_AMPLITUDE = 0.019;
  const float ROW_STAGGER = 0.37;
  const float SCHOOLS_PER_PERIOD = 3.0;
  const float MEAN_DENSITY = 0.7;
  const float DENSITY_VARIATION = 0.55;
  const float DENSITY_LOSS_PER_ROW = 0.36;
  float2 grid = float2(point.x, point.y + sin(point.x * PATH_FREQUENCY) * PATH_AMPLITUDE) /
                FISH_CELL_SIZE;
  float rowIndex = floor(grid.y);
  grid.x = mod(grid.x + rowIndex * ROW_STAGGER - phase * FISH_COLUMN_COUNT, FISH_COLUMN_COUNT);
  float4 random = hashCell(floor(grid));
  float density = sin(floor(grid.x) * (TAU * SCHOOLS_PER_PERIOD / FISH_COLUMN_COUNT)) *
                  DENSITY_VARIATION + MEAN_DENSITY - abs(rowIndex + 0.5) * DENSITY_LOSS_PER_ROW;
  return random.w < density ? drawFish(color, grid, random) : color;
}

// Returns the light from the bell. edgeDistance is the height above its lower edge in bell radii.
float3 shadeBell(float2 point, float edgeDistance, float radius) {
  const float2 BELL_SCALE = float2(1.0, 1.1);
  const float MIN_WIDTH_SQUARED = 0.02;
  const float CANAL_FREQUENCY = 16.0;
  const float CANAL_THRESHOLD = 0.7;
  const float RIM_EXPONENT = 8.0;
  const float EDGE_FALLOFF = 15.0;
  const float4 INTENSITIES = float4(0.03, 0.12, 0.5, 0.4);  // Body, canals, rim, lower edge.
  const float2 ORGAN_CENTER = float2(0.0, -0.28);
  const float2 ORGAN_RADII = float2(0.5, 0.3);
  float2 scaled = point * BELL_SCALE;
  float radial = length(scaled);
  float coverage = saturate(min(1.0 - radial, edgeDistance) * radius);
  float longitude = point.x * inversesqrt(max(1.0 - scaled.y * scaled.y, MIN_WIDTH_SQUARED));
  float canals = smoothstep(CANAL_THRESHOLD, 1.0, cos(longitude * CANAL_FREQUENCY)) * radial;
  float4 parts = float4(1.0, canals, pow(radial, RIM_EXPONENT), exp(edgeDistance * -EDGE_FALLOFF));
  float2 organOffset = (point - ORGAN_CENTER) / ORGAN_RADII;
  float organ = exp(-dot(organOffset, organOffset));
  return (BELL_COLOR * dot(parts, INTENSITIES) + ORGAN_COLOR * organ) * coverage;
}

// Returns the light from four tentacles and four oral arms.
float3 shadeTentacles(float2 point, float pulseAngle, float radius) {
  const float4 TENTACLE_ROOTS = float4(-0.85, -0.42, 0.45, 0.86);
  const float4 TENTACLE_LENGTHS = float4(4.4, 5.0, 4.8, 4.0);
  const float TENTACLE_CONVERGENCE = 0.09;
  const float TENTACLE_INTENSITY = 0.55;
  const float TENTACLE_FALLOFF = 0.7;  // Per dp across a tentacle.
  const float4 ARM_ROOTS = float4(-0.2, -0.06, 0.08, 0.2);
  const float4 ARM_LENGTHS = float4(2.4, 3.4, 3.0, 2.2);
  const float ARM_HALF_WIDTH = 0.09;
  const float4 SWAY_FREQUENCIES = float4(1.5, 1.9, 1.3, 1.7);
  const float4 SWAY_OFFSETS = float4(0.0, 1.2, 2.1, 3.9);
  const float SWAY_AMPLITUDE = 0.07;
  const float4 RUFFLE_FREQUENCIES = float4(13.0, 17.0, 11.0, 15.0);
  const float RUFFLE_AMPLITUDE = 0.035;
  float4 sway = sin(point.y * SWAY_FREQUENCIES + SWAY_OFFSETS - pulseAngle) *
                (point.y * SWAY_AMPLITUDE);
  float4 ruffles = sin(point.y * RUFFLE_FREQUENCIES - pulseAngle) * RUFFLE_AMPLITUDE;
  float4 tentacleDistances = abs(point.x - TENTACLE_ROOTS * (1.0 - point.y * TENTACLE_CONVERGENCE) -
                                 sway);
  float4 armDistances = abs(point.x - ARM_ROOTS - sway.wzyx - ruffles);
  float tentacles = dot(max(TENTACLE_INTENSITY - tentacleDistances * (radius * TENTACLE_FALLOFF),
                            0.0),
                        max(1.0 - point.y / TENTACLE_LENGTHS, 0.0));
  float arms = dot(max(1.0 - armDistances / ARM_HALF_WIDTH, 0.0),
                   max(1.0 - point.y / ARM_LENGTHS, 0.0));
  return BELL_COLOR * tentacles + ARM_COLOR * arms;
}

// Returns the light from a jellyfish. boundsPoint is inside the unit circle; radius is the bell
// radius in dp.
float3 shadeJellyfish(float2 boundsPoint, float radius, float pulseOffset) {
  const float PULSE_LAG = 1.4;
  const float PULSE_AMPLITUDE = 0.09;
  const float SCALLOP_FREQUENCY = 22.0;
  const float SCALLOP_AMPLITUDE = 0.015;
  const float EDGE_CURVATURE = 0.16;
  const float EDGE_Y = 0.25;
  const float MAX_TENTACLE_X = 1.1;
  float2 point = boundsPoint * JELLYFISH_BOUNDS_RADII + float2(0.0, BELL_OFFSET);
  float fade = 1.0 - dot(boundsPoint, boundsPoint);
  float3 glow = JELLYFISH_GLOW_COLOR * (fade * fade / (dot(point, point) * 0.5 + 1.0));
  float pulseAngle = getLoopAngle(PULSE_CYCLES) + pulseOffset;
  point.x /= sin(pulseAngle - point.y * PULSE_LAG) * PULSE_AMPLITUDE + 1.0;
  float edgeDistance = cos(point.x * SCALLOP_FREQUENCY) * SCALLOP_AMPLITUDE -
                       point.x * point.x * EDGE_CURVATURE - point.y + EDGE_Y;
  bool isBelowBell = edgeDistance <= 0.0 && abs(point.x) < MAX_TENTACLE_X;
  return glow + (edgeDistance > 0.0 ? shadeBell(point, edgeDistance, radius) : BLACK) +
         (isBelowBell ? shadeTentacles(point, pulseAngle, radius) : BLACK);
}

// Returns the light from a drifting jellyfish. offset, from its mean position, and radius are in
// canvas heights. Smaller jellyfish are dimmer, so that they appear farther away.
float3 shadeDriftingJellyfish(float2 offset, float radius, float angleOffset) {
  const float2 DRIFT_CYCLES = float2(2, 3);
  float2 drift = sin(phase * (TAU * DRIFT_CYCLES) + angleOffset) * JELLYFISH_DRIFT;
  offset.y += drift.y;
  float2 boundsPoint = (offset - offset.yx * float2(drift.x, -drift.x)) /
                       (JELLYFISH_BOUNDS_RADII * radius);
  return dot(boundsPoint, boundsPoint) < 1.0
      ? shadeJellyfish(boundsPoint, radius * resolution.y, angleOffset) * (radius / MAX_BELL_RADIUS)
      : BLACK;
}

// Draws one jellyfish per column. point is measured from the bottom center, y up.
float3 drawJellyfishColumns(float3 color, float2 point) {
  const float MIN_BELL_RADIUS = 0.019;
  // Components: height, size. The strides give adjacent columns very different values.
  const float2 STRIDES = float2(0.57, GOLDEN_RATIO);
  const float2 SEEDS = float2(0.55, 0.99);
  float columnIndex = floor(point.x / JELLYFISH_COLUMN_WIDTH);
  float2 random = fract(columnIndex * STRIDES + SEEDS);
  float radius = random.y * random.y * (MAX_BELL_RADIUS - MIN_BELL_RADIUS) + MIN_BELL_RADIUS;
  float extent = radius * JELLYFISH_BOUNDS_RADII.y + JELLYFISH_DRIFT.y;
  float yOffset = mix(MIN_JELLYFISH_HEIGHT + extent, MAX_JELLYFISH_HEIGHT - extent, random.x) -
                  point.y;
  return abs(yOffset) < extent
      ? color + shadeDriftingJellyfish(
                    float2(point.x - (columnIndex + 0.5) * JELLYFISH_COLUMN_WIDTH, yOffset),
                    radius, random.x * TAU)
      : color;
}
`;
