// Sunset: a low sun over a bay, under clouds lit from below.
// Layers, back to front: sky, clouds, sun, gulls, far and near headlands, water.
// Motions: cloud bands drift, cloud detail drifts faster, gulls glide, the water ripples.

export const sunsetSource = `
const float3 ZENITH_COLOR = float3(0.05, 0.055, 0.18);
const float3 UPPER_SKY_COLOR = float3(0.18, 0.11, 0.33);
const float3 LOWER_SKY_COLOR = float3(0.44, 0.14, 0.28);
const float3 HORIZON_COLOR = float3(0.60, 0.19, 0.13);
const float3 OUTER_BLOOM_COLOR = float3(0.48, 0.30, 0.02);
const float3 INNER_BLOOM_COLOR = float3(0.0, 0.24, 0.20);
const float3 SUN_BOTTOM_COLOR = float3(1.0, 0.80, 0.45);
const float3 SUN_TOP_COLOR = float3(1.0, 0.96, 0.80);
const float3 LOW_CLOUD_COLOR = float3(0.88, 0.335, 0.17);
const float3 HIGH_CLOUD_COLOR = float3(0.34, 0.13, 0.35);
const float3 CLOUD_SHADOW_TINT = float3(0.66, 0.68, 0.78);
const float3 FAR_HEADLAND_COLOR = float3(0.25, 0.09, 0.22);
const float3 NEAR_HEADLAND_COLOR = float3(0.12, 0.055, 0.15);
const float3 WATER_TINT = float3(0.66, 0.70, 0.78);
const float3 REFLECTION_COLOR = float3(0.42, 0.16, 0.02);
const float3 GLINT_COLOR = float3(0.62, 0.52, 0.22);

const float HORIZON_Y = 0.74;  // Fraction of the canvas height.
const float HORIZON_PARALLAX = 14.0;
const float SUN_X = 0.66;  // Fraction of the canvas width.
const float2 SUN_CENTER = float2(0.0, 0.016);  // Scene units.
const float SUN_RADIUS = 0.029;  // Scene units.
const float2 BLOOM_RADII = float2(0.1, 0.05);  // Scene units.
const float MAX_HEADLAND_HEIGHT = 0.085;  // Scene units.
const float GULL_ALTITUDE = 0.15;  // Scene units.
const float GULL_BAND_HALF_HEIGHT = 0.028;  // Scene units.
const float WINGBEAT_CYCLES = 70.0;
const float REFLECTION_SHARPNESS = 120.0;
const float REFLECTION_OPACITY = 0.7;

// Cloud cycle signs oppose the signs of the x frequencies, so every wave travels to the right.
const float4 CLOUD_BAND_CYCLES = float4(-1, 1, -1, 1);
const float4 CLOUD_DETAIL_CYCLES = float4(-4, 2, -1, 7);
const float4 SWELL_CYCLES = float4(11, 17, 23, 14);
const float4 RIPPLE_CYCLES = float4(-29, 37, -23, 41);

// In this file, point is in scene units from the horizon below the sun, y up, and altitude runs
// from 0 at the horizon to 1 at the top edge.

float3 getSkyGradient(float altitude) {
  // Components: the transitions into the lower sky, the upper sky and the zenith.
  const float3 TRANSITION_STARTS = float3(0.0, 0.08, 0.35);
  const float3 TRANSITION_ENDS = float3(0.22, 0.58, 1.15);
  float3 weights = smoothstep(TRANSITION_STARTS, TRANSITION_ENDS, float3(altitude));
  float3 lowerSky = mix(HORIZON_COLOR, LOWER_SKY_COLOR, weights.x);
  return mix(mix(lowerSky, UPPER_SKY_COLOR, weights.y), ZENITH_COLOR, weights.z);
}

float3 drawSun(float3 color, float2 point) {
  const float EDGE_WIDTH = 0.004;
  float coverage = smoothstep(0.0, EDGE_WIDTH, SUN_RADIUS - distance(point, SUN_CENTER));
  float3 sunColor = mix(SUN_BOTTOM_COLOR, SUN_TOP_COLOR, point.y / (SUN_CENTER.y + SUN_RADIUS));
  return mix(color, sunColor, coverage);
}

// Blends a cloud over color. underside is 1 on surfaces that face the sun and 0 in shadow.
float3 blendCloud(float3 color, float density, float underside, float altitude, float bloom) {
  const float OPAQUE_DENSITY = 0.45;
  const float MIN_ALTITUDE = 0.02;
  const float OPAQUE_ALTITUDE = 0.14;
  float opacity = smoothstep(0.0, OPAQUE_DENSITY, density) *
                  smoothstep(MIN_ALTITUDE, OPAQUE_ALTITUDE, altitude);
  float3 litColor = mix(LOW_CLOUD_COLOR, HIGH_CLOUD_COLOR, altitude) + bloom * GLINT_COLOR;
  float3 cloudColor = mix(color * CLOUD_SHADOW_TINT, litColor, saturate(underside));
  return mix(color, cloudColor, opacity);
}

// Returns three octaves of turbulent noise on the cloud plane: medium, fine and grain.
float3 sampleCloudOctaves(float2 plane) {
  const float2 MEDIUM_FREQUENCIES = float2(19.0, 56.0);
  const float2 FINE_FREQUENCIES = float2(160.0, 58.0);
  const float2 GRAIN_FREQUENCIES = float2(170.0, 420.0);
  const float TURBULENCE = 1.8;
  float4 medium = sampleWaveNoise(plane, MEDIUM_FREQUENCIES, getLoopAngles(CLOUD_DETAIL_CYCLES));
  float4 fine = sampleWaveNoise(plane.yx, FINE_FREQUENCIES, medium.yzwx * TURBULENCE);
  float4 grain = sampleWaveNoise(plane, GRAIN_FREQUENCIES, (fine.wxyz + medium) * TURBULENCE);
  return float3(sumComponents(medium), sumComponents(fine), sumComponents(grain));
}

// Draws clouds on a horizontal plane in perspective, so the bands narrow toward the horizon.
float3 drawClouds(float3 color, float2 point, float altitude, float bloom) {
  const float VANISHING_DEPTH = 0.38;  // Scene units below the horizon.
  const float4 BAND_X_FREQUENCIES = float4(3.4, -2.6, 7.9, -5.2);
  const float4 BAND_Y_FREQUENCIES = float4(23.0, 34.0, 49.0, 13.0);
  const float4 BAND_AMPLITUDES = float4(0.26, 0.22, 0.14, 0.16);
  const float4 BAND_SHADING = float4(0.18, 0.22, 0.2, 0.07);
  const float3 OCTAVE_AMPLITUDES = float3(0.105, 0.058, 0.028);
  const float3 OCTAVE_SHADING = float3(0.0, 0.012, -0.008);
  const float MEAN_DENSITY = 0.15;
  const float THIN_CLOUD_LIGHT = 0.72;
  float2 plane = float2(point.x, 1.0) / (point.y + VANISHING_DEPTH);
  float3 octaves = sampleCloudOctaves(plane);
  float detail = dot(octaves, OCTAVE_AMPLITUDES);
  float4 angles = plane.x * BAND_X_FREQUENCIES + plane.y * BAND_Y_FREQUENCIES + detail +
                  getLoopAngles(CLOUD_BAND_CYCLES);
  float density = dot(sin(angles), BAND_AMPLITUDES) + detail + MEAN_DENSITY;
  // Thin cloud, and cloud whose density falls toward the horizon, receives the most sunlight.
  return density > 0.0
      ? blendCloud(color, density,
                   (1.0 - density) * THIN_CLOUD_LIGHT - dot(cos(angles), BAND_SHADING) +
                       dot(octaves, OCTAVE_SHADING),
                   altitude, bloom)
      : color;
}

// Draws a flock of four gulls that repeats along x and advances by one period per loop.
float3 drawGulls(float3 color, float2 point) {
  const float FLOCK_SPACING = 0.9;  // Scene units.
  const float4 X_OFFSETS = float4(0.925, 0.97, 1.005, 1.045);  // Fraction of FLOCK_SPACING.
  const float4 Y_OFFSETS = float4(0.008, -0.008, 0.016, -0.018);
  const float4 HALF_SPANS = float4(0.013, 0.01, 0.0085, 0.007);
  const float4 WINGBEAT_OFFSETS = float4(0.0, 1.9, 3.1, 5.0);
  // The remaining lengths are in half spans.
  const float WINGBEAT_AMPLITUDE = 0.25;
  const float WING_RISE = 0.85;
  const float WING_CURVATURE = 0.7;
  const float BODY_HALF_HEIGHT = 0.16;
  const float OPACITY = 0.85;
  float4 spans = abs(fract(point.x / FLOCK_SPACING - phase + X_OFFSETS) - 0.5) *
                 (FLOCK_SPACING / HALF_SPANS);
  float4 wingbeats = sin(getLoopAngle(WINGBEAT_CYCLES) + WINGBEAT_OFFSETS) * WINGBEAT_AMPLITUDE;
  float4 wingDistances = abs((point.y - GULL_ALTITUDE - Y_OFFSETS) / HALF_SPANS -
                             spans * (WING_RISE + wingbeats - spans * WING_CURVATURE));
  float margin = dot(max((1.0 - spans) * BODY_HALF_HEIGHT - wingDistances, 0.0), HALF_SPANS);
  return mix(color, NEAR_HEADLAND_COLOR, saturate(margin * sceneUnit * 2.0) * OPACITY);
}

// Draws both headlands. sharpness is the reciprocal of the edge width in scene units.
float3 drawHeadlands(float3 color, float2 point, float sharpness, float opacity) {
  // Components: far, near. Both taper to sea level to leave the sun visible.
  const float2 FREQUENCIES = float2(4.1, 3.0);
  const float2 SEEDS = float2(4.4, 9.1);
  const float2 HEIGHTS = float2(0.046, 0.07);
  const float2 GAP_CENTERS = float2(0.0, 0.08);
  const float2 TAPER_STARTS = float2(0.01, 0.13);
  const float2 TAPER_ENDS = float2(0.15, 0.36);
  const float2 OPACITIES = float2(0.76, 1.0);
  const float MIN_PROFILE = 0.2;
  float2 ridgeX = point.x * FREQUENCIES + SEEDS;
  float2 profiles = float2(sampleRidge(ridgeX.x), sampleRidge(ridgeX.y)) + MIN_PROFILE;
  float2 tapers = smoothstep(TAPER_STARTS, TAPER_ENDS, abs(point.x - GAP_CENTERS));
  float2 coverage = saturate((HEIGHTS * profiles * tapers - point.y) * sharpness) * OPACITIES *
                    opacity;
  return mix(mix(color, FAR_HEADLAND_COLOR, coverage.x), NEAR_HEADLAND_COLOR, coverage.y);
}

// Draws the objects in the lowest part of the sky.
float3 drawHorizon(float3 color, float2 point) {
  color = distance(point, SUN_CENTER) < SUN_RADIUS ? drawSun(color, point) : color;
  color = point.y > GULL_ALTITUDE - GULL_BAND_HALF_HEIGHT ? drawGulls(color, point) : color;
  return point.y < MAX_HEADLAND_HEIGHT
      ? drawHeadlands(color, point, sceneUnit * EDGE_SHARPNESS, 1.0)
      : color;
}

float3 drawSky(float2 point, float altitude) {
  float2 bloomOffset = (point - SUN_CENTER) / BLOOM_RADII;
  float bloom = 1.0 / (dot(bloomOffset, bloomOffset) + 1.0);
  float3 color = getSkyGradient(altitude) + (bloom * INNER_BLOOM_COLOR + OUTER_BLOOM_COLOR) * bloom;
  color = drawClouds(color, point, altitude, bloom);
  return point.y < GULL_ALTITUDE + GULL_BAND_HALF_HEIGHT ? drawHorizon(color, point) : color;
}

// Returns the tilt of the water toward the viewer, in about [-1, 1].
float sampleWaterTilt(float x, float depth) {
  const float VANISHING_HEIGHT = 0.08;  // Scene units above the horizon.
  const float2 SWELL_FREQUENCIES = float2(5.0, 12.0);
  const float2 RIPPLE_FREQUENCIES = float2(39.0, 15.0);
  const float AMPLITUDE = 0.13;
  float2 plane = float2(x, 1.0) / (depth + VANISHING_HEIGHT);
  float4 swell = sampleWaveNoise(plane, SWELL_FREQUENCIES, getLoopAngles(SWELL_CYCLES));
  float4 ripples = sampleWaveNoise(plane.yx, RIPPLE_FREQUENCIES,
                                   swell * 2.0 + getLoopAngles(RIPPLE_CYCLES));
  return sumComponents(swell + ripples) * AMPLITUDE;
}

// Returns the water color at depth scene units below the horizon and x scene units from the sun.
float3 drawWater(float x, float depth) {
  // Components: reflected sky altitude, its change with tilt, half-width of the sun's path.
  const float3 VALUES_AT_HORIZON = float3(0.05, 0.08, 0.024);
  const float3 CHANGES_PER_DEPTH = float3(2.6, 0.6, 0.16);
  const float PATH_FALLOFF = 6.5;
  const float GLINT_THRESHOLD = 0.4;
  const float GLINT_PATH_WEIGHT = 0.85;
  const float REFLECTION_DISTORTION = 0.6;
  float tilt = sampleWaterTilt(x, depth);
  float3 values = depth * CHANGES_PER_DEPTH + VALUES_AT_HORIZON;
  float3 color = getSkyGradient(values.x + tilt * values.y) * WATER_TINT;

  float pathOffset = x / values.z;
  float path = exp(depth * -PATH_FALLOFF) / (pathOffset * pathOffset + 1.0);
  float glint = smoothstep(GLINT_THRESHOLD, 1.0, path * GLINT_PATH_WEIGHT - tilt);
  color += (glint * GLINT_COLOR + REFLECTION_COLOR) * path;
  float reflectedY = depth * (tilt * REFLECTION_DISTORTION + 1.0);
  return reflectedY < MAX_HEADLAND_HEIGHT
      ? drawHeadlands(color, float2(x, reflectedY), REFLECTION_SHARPNESS, REFLECTION_OPACITY)
      : color;
}

half4 main(float2 position) {
  float horizonY = resolution.y * HORIZON_Y - parallax * HORIZON_PARALLAX;
  float2 point = float2(position.x - resolution.x * SUN_X, horizonY - position.y) / sceneUnit;
  float3 skyColor = point.y > 0.0 ? drawSky(point, 1.0 - position.y / horizonY) : BLACK;
  return half4(point.y <= 0.0 ? drawWater(point.x, -point.y) : skyColor, 1.0);
}
`;
