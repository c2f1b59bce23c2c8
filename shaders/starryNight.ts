import { starryLandscapeSource } from './starryLandscape';

// Starry Night: the Milky Way above a mountain range and a lit cabin.
// Layers, back to front: sky, galaxy with faint stars, medium stars, bright stars, landscape.
// Motions: stars twinkle, the sky layers pan at different rates, a meteor falls every 15 s.

export const starryNightSource = `
${starryLandscapeSource}
const float3 ZENITH_COLOR = float3(0.022, 0.032, 0.110);
const float3 LOW_SKY_COLOR = float3(0.040, 0.065, 0.180);
const float3 AIRGLOW_COLOR = float3(0.11, 0.24, 0.35);
const float3 GALAXY_HALO_COLOR = float3(0.075, 0.080, 0.190);
const float3 GALAXY_ARM_COLOR = float3(0.0, 0.08, 0.17);
const float3 GALAXY_CORE_COLOR = float3(0.52, 0.275, 0.0);
const float3 COOL_STAR_COLOR = float3(1.0, 0.78, 0.55);
const float3 HOT_STAR_COLOR = float3(0.66, 0.80, 1.0);

const float SKY_PARALLAX = 8.0;
const float LANDSCAPE_PARALLAX = 18.0;
const float PAN_CYCLES = 2.0;
const float2 PAN_RADII = float2(14.0, 8.0);  // dp. The path is an ellipse, so the sky never rests.
const float AIRGLOW_BOTTOM = -0.05;  // Canvas heights above the bottom edge.
const float AIRGLOW_TOP = 0.48;

const float2 GALAXY_CENTER = float2(0.46, 0.38);  // Fraction of the canvas.
const float2 GALAXY_NORMAL = float2(0.91, 0.415);  // Unit vector across the band.
const float GALAXY_HALF_WIDTH = 0.155;  // Scene units.
const float GALAXY_CUTOFF = 0.84;  // Half-widths. Beyond this the light is under one 8-bit step.
const float CLOUD_TURBULENCE = 1.8;

const float FAINT_STAR_CELL_SIZE = 5.6;  // dp
const float MEDIUM_STAR_CELL_SIZE = 19.0;  // dp
const float BRIGHT_STAR_CELL_SIZE = 98.0;  // dp
const float MEDIUM_STAR_RADIUS = 0.72;  // dp
const float BRIGHT_STAR_RADIUS = 2.0;  // dp
const float HEADER_STAR_RADIUS = 0.9;  // dp. Larger stars lower the contrast of header text.
const float STAR_EXTENT = 0.13;  // Radius of a star's glow as a fraction of its cell.
const float MIN_TWINKLE_CYCLES = 20.0;
const float MAX_TWINKLE_CYCLES = 60.0;
const float TWINKLE_AMPLITUDE = 0.24;

const float METEOR_CYCLES = 8.0;
const float METEOR_DUTY_CYCLE = 0.09;
const float METEOR_PATH_LENGTH = 0.3;  // Scene units.
const float METEOR_TAIL_LENGTH = 0.15;  // Scene units.

// Returns the brightness of the unresolved stars in the galaxy, with one star per grid cell.
float getFaintStarLight(float2 position) {
  float2 grid = position / FAINT_STAR_CELL_SIZE;
  float4 random = hashCell(floor(grid));
  return max(random.z - length(getParticleOffset(grid, random, STAR_EXTENT)) / STAR_EXTENT, 0.0);
}

// Returns the two finest octaves of the star clouds, made turbulent by the medium octave.
float sampleCloudDetail(float2 point, float4 medium) {
  const float FINE_FREQUENCY = 118.0;
  const float GRAIN_FREQUENCY = 260.0;
  const float FINE_AMPLITUDE = 0.3;
  const float GRAIN_AMPLITUDE = 0.22;
  float4 fine = sampleWaveNoise(point.yx, float2(FINE_FREQUENCY), medium.wxyz * CLOUD_TURBULENCE);
  float4 grain = sampleWaveNoise(point, float2(GRAIN_FREQUENCY),
                                 (fine + medium) * CLOUD_TURBULENCE);
  return dot(fine, float4(FINE_AMPLITUDE)) + dot(grain, float4(GRAIN_AMPLITUDE));
}

// Returns the light from the galaxy. position is relative to GALAXY_CENTER, normalOffset runs from
// -1 to 1 across the band, and warmth in [0, 1] blends the arm color into the core color.
float3 shadeGalaxy(float2 position, float normalOffset, float warmth) {
  const float COARSE_FREQUENCY = 21.0;
  const float MEDIUM_FREQUENCY = 52.0;
  const float CLOUD_AMPLITUDE = 0.11;
  const float MIN_DETAIL_PROFILE = 0.76;  // The edges of the band are too dim to show detail.
  const float4 DUST_SEED = float4(1.5, 3.4, 4.2, 0.2);
  const float LANE_DISPLACEMENT = 0.2;
  const float LANE_SEPARATION = 0.05;
  const float LANE_SEPARATION_VARIATION = 0.08;
  const float LANE_SHARPNESS = 21.0;
  const float DUST_VARIATION = 0.62;
  const float OPAQUE_CLEARANCE = -0.65;
  const float TRANSPARENT_CLEARANCE = 0.6;
  float2 point = position / sceneUnit;
  float4 coarse = sampleWaveNoise(point.yx, float2(COARSE_FREQUENCY), DUST_SEED);
  float4 medium = sampleWaveNoise(point, float2(MEDIUM_FREQUENCY), coarse.yzwx * CLOUD_TURBULENCE);
  float profile = 1.0 - normalOffset * normalOffset;
  float detailWeight = profile - MIN_DETAIL_PROFILE;
  float cloud = sumComponents(coarse + medium) * CLOUD_AMPLITUDE +
                (detailWeight > 0.0 ? sampleCloudDetail(point, medium) * detailWeight : 0.0);
  float halo = profile * profile * profile;
  // abs splits the dust lane in two, and coarse.w makes the halves separate and rejoin.
  float laneOffset = abs(normalOffset + cloud * LANE_DISPLACEMENT) -
                     (coarse.w * LANE_SEPARATION_VARIATION + LANE_SEPARATION);
  float transmission = smoothstep(OPAQUE_CLEARANCE, TRANSPARENT_CLEARANCE,
                                  laneOffset * laneOffset * LANE_SHARPNESS +
                                      cloud * DUST_VARIATION);
  float density = halo * transmission * (cloud * 0.5 + 1.0);
  float3 coreColor = mix(GALAXY_ARM_COLOR, GALAXY_CORE_COLOR, warmth);
  return (coreColor * (halo * profile) + GALAXY_HALO_COLOR + getFaintStarLight(position)) * density;
}

// Returns the light from one star. cellOffset is in cells; cellSize and maxRadius are in dp.
float3 shadeStar(float2 grid, float2 cellOffset, float cellSize, float maxRadius) {
  const float MIN_SIZE = 0.3;
  const float CORE_RADIUS_SQUARED = 0.25;
  const float SPIKE_INTENSITY = 0.2;
  const float SPIKE_FALLOFF = 0.32;  // Per dp across a spike.
  const float MAX_INTENSITY = 1.2;
  const float HEADER_BOTTOM_Y = 0.28;  // Fraction of the canvas height, as is the next value.
  const float FULL_SIZE_Y = 0.4;
  float4 random = hashCell(floor(grid.yx));
  float2 offset = cellOffset * cellSize;
  float falloff = 1.0 - length(cellOffset) / STAR_EXTENT;
  float cycleCount = floor(mix(MIN_TWINKLE_CYCLES, MAX_TWINKLE_CYCLES, random.x));
  float twinkle = sin(getLoopAngle(cycleCount) + random.y * TAU) * TWINKLE_AMPLITUDE +
                  (1.0 - TWINKLE_AMPLITUDE);
  float y = grid.y * cellSize / resolution.y + GALAXY_CENTER.y;
  float radiusLimit = mix(HEADER_STAR_RADIUS, BRIGHT_STAR_RADIUS,
                          smoothstep(HEADER_BOTTOM_Y, FULL_SIZE_Y, y));
  float radius = min(maxRadius * mix(MIN_SIZE, 1.0, random.z * random.z), radiusLimit) * twinkle;
  float core = 1.0 / (dot(offset, offset) + CORE_RADIUS_SQUARED);
  float spikes = max(SPIKE_INTENSITY - SPIKE_FALLOFF * min(abs(offset.x), abs(offset.y)), 0.0);
  return mix(HOT_STAR_COLOR, COOL_STAR_COLOR, random.w * random.w) *
         min((core + spikes * falloff * falloff) * radius * radius * falloff, MAX_INTENSITY);
}

// Returns the light from the medium stars at positions.xy and the bright stars at positions.zw.
// Each layer is a grid with one star per cell.
float3 shadeStars(float4 positions) {
  const float2 CELL_SIZES = float2(MEDIUM_STAR_CELL_SIZE, BRIGHT_STAR_CELL_SIZE);
  float4 grids = positions / CELL_SIZES.xxyy;
  float4 offsets = fract(grids) -
                   (hashCellPair(floor(grids)) * (1.0 - 2.0 * STAR_EXTENT) + STAR_EXTENT);
  float3 light = length(offsets.xy) < STAR_EXTENT
      ? shadeStar(grids.xy, offsets.xy, MEDIUM_STAR_CELL_SIZE, MEDIUM_STAR_RADIUS)
      : BLACK;
  return length(offsets.zw) < STAR_EXTENT
      ? light + shadeStar(grids.zw, offsets.zw, BRIGHT_STAR_CELL_SIZE, BRIGHT_STAR_RADIUS)
      : light;
}

// Returns the light from the current meteor, which starts below the header.
float3 shadeMeteor(float2 position) {
  const float SEED = 3.0;
  const float2 MIN_START = float2(0.1, 0.28);  // Fraction of the canvas.
  const float2 MAX_START = float2(0.9, 0.44);
  const float MIN_SLOPE = 0.45;
  const float MAX_SLOPE = 0.85;
  const float INTENSITY = 0.5;
  const float HALF_WIDTH_SQUARED = 0.4;
  float progress = fract(phase * METEOR_CYCLES) / METEOR_DUTY_CYCLE;
  float4 random = hashCell(float2(floor(phase * METEOR_CYCLES), SEED));
  float2 start = resolution * mix(MIN_START, MAX_START, random.xy);
  float slope = mix(MIN_SLOPE, MAX_SLOPE, random.z);
  float2 direction = normalize(float2(random.x < 0.5 ? 1.0 : -1.0, slope));
  float2 offset = (position - start) / sceneUnit - direction * progress * METEOR_PATH_LENGTH;
  float tailDistance = clamp(-dot(offset, direction), 0.0, METEOR_TAIL_LENGTH);
  float lineDistance = length(offset + direction * tailDistance) * sceneUnit;
  float taper = 1.0 - tailDistance / METEOR_TAIL_LENGTH;
  float intensity = taper * taper * sin(progress * TAU / 2.0) * INTENSITY;
  return HOT_STAR_COLOR * (intensity / (lineDistance * lineDistance + HALF_WIDTH_SQUARED));
}

// Returns the sky color. height is the fraction of the canvas above the bottom edge.
float3 drawSky(float2 position, float height) {
  const float2 PAN_ANGLE_OFFSETS = float2(0.0, TAU / 4.0);
  float2 pan = sin(getLoopAngle(PAN_CYCLES) + PAN_ANGLE_OFFSETS) * PAN_RADII;
  pan.y += parallax * SKY_PARALLAX;
  float2 skyPosition = position - resolution * GALAXY_CENTER + pan;
  float normalOffset = dot(skyPosition, GALAXY_NORMAL / GALAXY_HALF_WIDTH) / sceneUnit;
  float3 color = mix(LOW_SKY_COLOR, ZENITH_COLOR, height) +
      (abs(normalOffset) < GALAXY_CUTOFF
          ? shadeGalaxy(skyPosition, normalOffset, 1.0 - height)
          : BLACK) +
      shadeStars(float4(skyPosition, skyPosition + pan));
  // The condition depends only on a uniform, so every backend skips the body.
  if (fract(phase * METEOR_CYCLES) < METEOR_DUTY_CYCLE) {
    color += shadeMeteor(position);
  }
  return mix(AIRGLOW_COLOR, color, smoothstep(AIRGLOW_BOTTOM, AIRGLOW_TOP, height));
}

half4 main(float2 position) {
  float height = 1.0 - (position.y + parallax * LANDSCAPE_PARALLAX) / resolution.y;
  float3 color = height > HAZE_BOTTOM ? drawSky(position, height) : HAZE_COLOR;
  color = height < MAX_MOUNTAIN_HEIGHT
      ? drawLandscape(color, float2((position.x - resolution.x * 0.5) / resolution.y, height))
      : color;
  return half4(color, 1.0);
}
`;
