// Starry Night: the Milky Way above a mountain range and a lit cabin.
// Layers, back to front: sky, galaxy with faint stars, medium stars, bright stars, three ridges.
// Motions: stars twinkle, the sky layers pan at different rates, a meteor falls every 15 s.

export const starryNightSource = `
const float3 ZENITH_COLOR = float3(0.018, 0.026, 0.085);
const float3 LOW_SKY_COLOR = float3(0.040, 0.065, 0.180);
const float3 AIRGLOW_COLOR = float3(0.11, 0.24, 0.35);
const float3 GALAXY_HALO_COLOR = float3(0.075, 0.080, 0.190);
const float3 GALAXY_ARM_COLOR = float3(0.0, 0.08, 0.17);
const float3 GALAXY_CORE_COLOR = float3(0.52, 0.275, 0.0);
const float3 COOL_STAR_COLOR = float3(1.0, 0.78, 0.55);
const float3 HOT_STAR_COLOR = float3(0.66, 0.80, 1.0);
const float3 SNOW_COLOR = float3(0.22, 0.29, 0.46);
const float3 ROCK_COLOR = float3(0.040, 0.060, 0.140);
const float3 HAZE_COLOR = float3(0.060, 0.105, 0.205);
const float3 HILL_COLOR = float3(0.026, 0.044, 0.108);
const float3 FOREGROUND_COLOR = float3(0.010, 0.014, 0.038);
const float3 WINDOW_COLOR = float3(1.0, 0.68, 0.32);

const float SKY_PARALLAX = 8.0;
const float PAN_CYCLES = 1.0;
const float PAN_AMPLITUDE = 12.0;  // dp
const float2 GALAXY_CENTER = float2(0.54, 0.42);  // Fraction of the canvas.
const float2 GALAXY_NORMAL = float2(0.88, 0.475);  // Unit vector across the band.
const float GALAXY_HALF_WIDTH = 0.195;  // Scene units.
const float GALAXY_CUTOFF = 0.88;  // Half-widths. Beyond this the light is under one 8-bit step.
const float4 DUST_SEED = float4(1.5, 3.4, 4.2, 0.2);

const float FAINT_STAR_CELL_SIZE = 5.6;  // dp
const float MEDIUM_STAR_CELL_SIZE = 19.0;  // dp
const float BRIGHT_STAR_CELL_SIZE = 98.0;  // dp
const float MEDIUM_STAR_RADIUS = 0.72;  // dp
const float BRIGHT_STAR_RADIUS = 2.0;  // dp
const float STAR_EXTENT = 0.13;  // Radius of a star's glow as a fraction of its cell.
const float MIN_TWINKLE_CYCLES = 20.0;
const float MAX_TWINKLE_CYCLES = 60.0;

const float METEOR_CYCLES = 8.0;
const float METEOR_DUTY_CYCLE = 0.09;
const float METEOR_PATH_LENGTH = 0.3;  // Scene units.
const float METEOR_TAIL_LENGTH = 0.15;  // Scene units.

// Landscape lengths are in canvas heights. Ridge components: mountains, hills, foreground.
const float3 RIDGE_BASES = float3(0.125, 0.095, 0.062);
const float3 RIDGE_HEIGHTS = float3(0.15, 0.075, 0.022);
const float RIDGE_PARALLAX = 18.0;
const float MAX_RIDGE_HEIGHT = 0.265;
const float MIN_SKY_HEIGHT = 0.135;
const float AIRGLOW_HEIGHT = 0.48;
const float2 CABIN_POSITION = float2(0.12, 0.083);
const float CABIN_HEIGHT = 0.027;
const float CABIN_BOUNDS_RADIUS = 2.4;  // Cabin heights.

// Returns the brightness of the unresolved stars in the galaxy, with one star per grid cell.
float getFaintStarLight(float2 position) {
  float2 grid = position / FAINT_STAR_CELL_SIZE;
  float4 random = hashCell(floor(grid));
  return max(random.z - length(getParticleOffset(grid, random, STAR_EXTENT)) / STAR_EXTENT, 0.0);
}

// Returns the light from the galaxy. position is relative to GALAXY_CENTER, normalOffset runs from -1 to
// 1 over the width of the band, and warmth in [0, 1] blends the arm color into the core color.
float3 shadeGalaxy(float2 position, float normalOffset, float warmth, float unit) {
  float2 point = position / unit;
  float4 coarse = sampleWaveNoise(point.yx * 21.0, DUST_SEED);
  float4 medium = sampleWaveNoise(point * 52.0, coarse.yzwx * 1.8);
  float4 fine = sampleWaveNoise(point.yx * 118.0, (medium.wxyz + coarse) * 1.4);
  float4 grain = sampleWaveNoise(point * 240.0, fine.zwxy * 1.2 + medium * 2.4);
  float cloud = sumComponents(coarse * 0.13 + medium * 0.1 + fine * 0.065 + grain * 0.032);
  float profile = 1.0 - normalOffset * normalOffset;
  float halo = profile * profile * profile;
  // abs splits the dust lane in two, and coarse.w makes the halves separate and rejoin.
  float laneOffset = abs(normalOffset + cloud * 0.2) - (coarse.w * 0.08 + 0.05);
  float transmission = smoothstep(-0.5, 0.55, laneOffset * laneOffset * 24.0 + cloud * 0.62);
  float density = halo * transmission * (cloud * 0.5 + 1.0);
  float3 coreColor = mix(GALAXY_ARM_COLOR, GALAXY_CORE_COLOR, warmth);
  return (coreColor * (halo * profile) + GALAXY_HALO_COLOR + getFaintStarLight(position)) * density;
}

// Returns the light from one star. offset and maxRadius are in dp; falloff is 1 at the center.
float3 shadeStar(float2 offset, float falloff, float4 random, float maxRadius) {
  float cycleCount = floor(mix(MIN_TWINKLE_CYCLES, MAX_TWINKLE_CYCLES, random.x));
  float twinkle = 0.78 + 0.22 * sin(getLoopAngle(cycleCount) + random.y * 40.0);
  float radius = maxRadius * mix(0.3, 1.0, random.z * random.z) * twinkle;
  float core = 1.0 / (dot(offset, offset) + 0.25);
  float spikes = max(0.2 - 0.32 * min(abs(offset.x), abs(offset.y)), 0.0) * falloff * falloff;
  return mix(HOT_STAR_COLOR, COOL_STAR_COLOR, random.w * random.w) *
         min((core + spikes) * radius * radius * falloff, 1.4);
}

// Returns the light from a grid with one star per cell. cellSize and maxRadius are in dp.
float3 shadeStarLayer(float2 position, float cellSize, float maxRadius) {
  float2 grid = position / cellSize;
  float4 random = hashCell(floor(grid));
  float2 offset = getParticleOffset(grid, random, STAR_EXTENT);
  return length(offset) < STAR_EXTENT
      ? shadeStar(offset * cellSize, 1.0 - length(offset) / STAR_EXTENT, random, maxRadius)
      : BLACK;
}

// Returns the light from the current meteor, which starts below the title area.
float3 shadeMeteor(float2 position, float unit) {
  float progress = fract(phase * METEOR_CYCLES) / METEOR_DUTY_CYCLE;
  float4 random = hashCell(float2(floor(phase * METEOR_CYCLES), 3.0));
  float2 start = resolution * mix(float2(0.1, 0.28), float2(0.9, 0.44), random.xy);
  float2 direction = normalize(float2(random.x < 0.5 ? 1.0 : -1.0, mix(0.45, 0.85, random.z)));
  float2 offset = (position - start) / unit - direction * progress * METEOR_PATH_LENGTH;
  float tailDistance = clamp(-dot(offset, direction), 0.0, METEOR_TAIL_LENGTH);
  float lineDistance = length(offset + direction * tailDistance) * unit;
  float taper = 1.0 - tailDistance / METEOR_TAIL_LENGTH;
  float fade = sin(progress * TAU / 2.0);
  return HOT_STAR_COLOR * taper * taper * fade * 0.6 / (lineDistance * lineDistance + 0.4);
}

// Returns the sky color. height is the fraction of the canvas above the bottom edge.
float3 drawSky(float2 position, float height, float parallax) {
  float unit = getSceneUnit();
  float2 pan = float2(sin(getLoopAngle(PAN_CYCLES)) * PAN_AMPLITUDE, parallax * SKY_PARALLAX);
  float2 skyPosition = position - resolution * GALAXY_CENTER + pan;
  float normalOffset = dot(skyPosition, GALAXY_NORMAL / GALAXY_HALF_WIDTH) / unit;
  float3 color = mix(LOW_SKY_COLOR, ZENITH_COLOR, height) +
      (abs(normalOffset) < GALAXY_CUTOFF ? shadeGalaxy(skyPosition, normalOffset, 1.0 - height, unit) : BLACK) +
      shadeStarLayer(skyPosition, MEDIUM_STAR_CELL_SIZE, MEDIUM_STAR_RADIUS) +
      shadeStarLayer(skyPosition + pan, BRIGHT_STAR_CELL_SIZE, BRIGHT_STAR_RADIUS) +
      (fract(phase * METEOR_CYCLES) < METEOR_DUTY_CYCLE ? shadeMeteor(position, unit) : BLACK);
  return mix(AIRGLOW_COLOR, color, smoothstep(-0.05, AIRGLOW_HEIGHT, height));
}

// Returns the mountain color at depth below the crest. Faces that descend to the left are lit.
float3 shadeMountain(float2 point, float ridgeX, float depth) {
  float4 crags = abs(fract(point.x * float4(29.0, -47.0, 83.0, -131.0) +
                           point.y * float4(19.0, 37.0, 59.0, 101.0)) - 0.5) - 0.25;
  float x = ridgeX + depth * (0.5 + dot(crags, float4(2.2, 1.7, 1.1, 0.7)));
  float sampleDistance = 0.008 + depth * 1.2;
  float rise = sampleRidge(x + sampleDistance) - sampleRidge(x - sampleDistance);
  float3 color = mix(ROCK_COLOR, SNOW_COLOR, smoothstep(-0.2, 2.2, rise / sampleDistance));
  return mix(HAZE_COLOR, color, smoothstep(0.12, MAX_RIDGE_HEIGHT, point.y));
}

// Returns the signed distance to four firs beside the cabin, positive inside.
float getFirDistance(float2 point) {
  const float4 TRUNK_X = float4(-1.35, 1.0, 1.5, 1.95);
  const float4 TIP_Y = float4(0.95, 1.7, 1.25, 0.75);
  float4 depths = TIP_Y - point.y;
  float4 trunkDistances = abs(point.x - TRUNK_X);
  float4 branches = abs(fract((depths - trunkDistances) * 6.0) - 0.5);
  float4 margins = depths * (0.13 + 0.2 * branches) - trunkDistances;
  return max(max(margins.x, margins.y), max(margins.z, margins.w));
}

// Draws an A-frame cabin with a lit gable. point is in cabin heights from its floor center, y up.
float3 drawCabin(float3 color, float2 point) {
  float sharpness = CABIN_HEIGHT * resolution.y;
  float roofDistance = 1.0 - 1.6 * abs(point.x) - point.y;
  float frameDistance = min(abs(point.x), abs(point.y - 0.36)) * 2.0 - 0.05;
  float windowDistance = min(min(roofDistance - 0.3, point.y - 0.08), frameDistance);
  float silhouette = saturate(max(roofDistance, getFirDistance(point) * 2.0) * sharpness + 0.5);
  float glow = 1.0 - length(point) / CABIN_BOUNDS_RADIUS;
  float light = 0.74 * saturate(windowDistance * sharpness + 0.5) + 0.2 * pow(glow, 5.0);
  return mix(color, FOREGROUND_COLOR, silhouette) + WINDOW_COLOR * light;
}

// Draws the ridges and cabin. point is in canvas heights from the bottom center, y up.
float3 drawLandscape(float3 color, float2 point) {
  float mountainX = point.x * 2.3 + 4.7;
  float3 profiles = float3(sampleRidge(mountainX), sampleRidge(point.x * 1.9 + 8.3),
                           cos((point.x - CABIN_POSITION.x) * 6.0));
  float3 depths = RIDGE_BASES + RIDGE_HEIGHTS * profiles - point.y;
  float3 coverage = saturate(depths * (resolution.y * 1.4));
  color = coverage.x > coverage.y
      ? mix(color, shadeMountain(point, mountainX, depths.x), coverage.x)
      : color;
  color = mix(color, mix(HILL_COLOR, HAZE_COLOR, depths.y * 14.0), coverage.y);
  color = mix(color, FOREGROUND_COLOR, coverage.z);
  return distance(point, CABIN_POSITION) < CABIN_BOUNDS_RADIUS * CABIN_HEIGHT
      ? drawCabin(color, (point - CABIN_POSITION) / CABIN_HEIGHT)
      : color;
}

half4 main(float2 position) {
  float parallax = getParallax();
  float height = 1.0 - (position.y + parallax * RIDGE_PARALLAX) / resolution.y;
  float3 color = height > MIN_SKY_HEIGHT ? drawSky(position, height, parallax) : AIRGLOW_COLOR;
  color = height < MAX_RIDGE_HEIGHT
      ? drawLandscape(color, float2((position.x - resolution.x * 0.5) / resolution.y, height))
      : color;
  return ditherColor(color, position);
}
`;
