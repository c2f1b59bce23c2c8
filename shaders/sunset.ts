// Sunset: a low sun over a bay, under clouds lit from below.
// Layers, back to front: sky and sun, clouds, far and near headlands, water.
// Motions: cloud bands drift, cloud detail drifts faster, swell and ripples move the reflections.

export const sunsetSource = `
const float3 ZENITH_COLOR = float3(0.05, 0.055, 0.18);
const float3 UPPER_SKY_COLOR = float3(0.18, 0.11, 0.33);
const float3 LOWER_SKY_COLOR = float3(0.44, 0.14, 0.28);
const float3 HORIZON_COLOR = float3(0.60, 0.19, 0.13);
const float3 OUTER_BLOOM_COLOR = float3(0.48, 0.30, 0.02);
const float3 INNER_BLOOM_COLOR = float3(0.0, 0.24, 0.20);
const float3 SUN_BOTTOM_COLOR = float3(1.0, 0.80, 0.45);
const float3 SUN_TOP_COLOR = float3(1.0, 0.96, 0.80);
const float3 LOW_CLOUD_COLOR = float3(0.90, 0.34, 0.17);
const float3 HIGH_CLOUD_COLOR = float3(0.20, 0.10, 0.34);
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
  float3 weights = smoothstep(float3(0.0, 0.08, 0.35), float3(0.22, 0.58, 1.05), float3(altitude));
  float3 lowerSky = mix(HORIZON_COLOR, LOWER_SKY_COLOR, weights.x);
  return mix(mix(lowerSky, UPPER_SKY_COLOR, weights.y), ZENITH_COLOR, weights.z);
}

float3 drawSun(float3 color, float2 point) {
  float coverage = smoothstep(0.0, 0.004, SUN_RADIUS - distance(point, SUN_CENTER));
  float3 sunColor = mix(SUN_BOTTOM_COLOR, SUN_TOP_COLOR, point.y / (SUN_CENTER.y + SUN_RADIUS));
  return mix(color, sunColor, coverage);
}

// Blends a cloud over color. underside is 1 on surfaces that face the sun and 0 in shadow.
float3 blendCloud(float3 color, float density, float underside, float altitude, float bloom) {
  float opacity = smoothstep(0.0, 0.45, density) * smoothstep(0.02, 0.14, altitude);
  float3 litColor = mix(LOW_CLOUD_COLOR, HIGH_CLOUD_COLOR, altitude) + bloom * GLINT_COLOR;
  float3 cloudColor = mix(color * CLOUD_SHADOW_TINT, litColor, saturate(underside));
  return mix(color, cloudColor, opacity);
}

// Draws clouds on a horizontal plane in perspective, so the bands narrow toward the horizon.
float3 drawClouds(float3 color, float2 point, float altitude, float bloom) {
  const float4 BAND_X_FREQUENCIES = float4(3.4, -2.6, 7.9, -5.2);
  const float4 BAND_Y_FREQUENCIES = float4(15.6, 23.0, 33.4, 9.0);
  const float4 BAND_AMPLITUDES = float4(0.26, 0.22, 0.14, 0.2);
  const float4 BAND_SLOPES = BAND_AMPLITUDES * BAND_Y_FREQUENCIES * 0.045;
  float2 plane = float2(point.x, 1.0) / (point.y + 0.3);
  float4 medium = sampleWaveNoise(plane * float2(14.0, 38.0), getLoopAngles(CLOUD_DETAIL_CYCLES));
  float4 fine = sampleWaveNoise(plane.yx * float2(105.0, 42.0), medium.yzwx * 2.0);
  float4 grain = sampleWaveNoise(plane * float2(110.0, 260.0), (fine.wxyz + medium) * 2.0);
  float detail = sumComponents(medium * 0.13 + fine * 0.07 + grain * 0.032);
  float4 angles = plane.x * BAND_X_FREQUENCIES + plane.y * BAND_Y_FREQUENCIES + detail * 0.5 +
                  getLoopAngles(CLOUD_BAND_CYCLES);
  float density = dot(sin(angles), BAND_AMPLITUDES) + detail * 0.8 + 0.12;
  // Thin cloud, and cloud whose density falls toward the horizon, receives the most sunlight.
  return density > 0.0
      ? blendCloud(color, density,
                   0.68 - dot(cos(angles), BAND_SLOPES) - density * 0.68 + fine.x * 0.09,
                   altitude, bloom)
      : color;
}

float3 drawSky(float2 point, float altitude) {
  float2 bloomOffset = (point - SUN_CENTER) / BLOOM_RADII;
  float bloom = 1.0 / (dot(bloomOffset, bloomOffset) + 1.0);
  float3 color = getSkyGradient(altitude) + (bloom * INNER_BLOOM_COLOR + OUTER_BLOOM_COLOR) * bloom;
  color = distance(point, SUN_CENTER) < SUN_RADIUS ? drawSun(color, point) : color;
  return drawClouds(color, point, altitude, bloom);
}

// Draws both headlands. sharpness is the reciprocal of the edge width in scene units.
float3 drawHeadlands(float3 color, float2 point, float sharpness, float opacity) {
  // Components: far, near. Both taper to sea level to leave the sun visible.
  const float2 HEIGHTS = float2(0.046, 0.07);
  const float2 GAP_CENTERS = float2(0.0, 0.08);
  float2 profiles = float2(sampleRidge(point.x * 4.1 + 4.4), sampleRidge(point.x * 3.0 + 9.1));
  float2 tapers = smoothstep(float2(0.01, 0.13), float2(0.15, 0.36), abs(point.x - GAP_CENTERS));
  float2 coverage = saturate((HEIGHTS * (profiles + 0.2) * tapers - point.y) * sharpness) * opacity;
  return mix(mix(color, FAR_HEADLAND_COLOR, coverage.x * 0.76), NEAR_HEADLAND_COLOR, coverage.y);
}

// Returns the water color at depth scene units below the horizon and x scene units from the sun.
float3 drawWater(float x, float depth) {
  float2 plane = float2(x, 1.0) / (depth + 0.08);
  float4 swell = sampleWaveNoise(plane * float2(5.0, 12.0), getLoopAngles(SWELL_CYCLES));
  float4 ripples = sampleWaveNoise(plane.yx * float2(39.0, 15.0),
                                   swell * 2.0 + getLoopAngles(RIPPLE_CYCLES));
  float tilt = sumComponents(swell + ripples) * 0.13;
  float3 color = getSkyGradient(depth * 2.6 + 0.05 + tilt * (depth * 0.6 + 0.08)) * WATER_TINT;

  float pathOffset = x / (depth * 0.16 + 0.024);
  float path = exp(depth * -6.5) / (pathOffset * pathOffset + 1.0);
  color += (smoothstep(0.4, 1.0, path * 0.85 - tilt) * GLINT_COLOR + REFLECTION_COLOR) * path;
  float reflectedY = depth * (tilt * 0.6 + 1.0);
  return reflectedY < MAX_HEADLAND_HEIGHT
      ? drawHeadlands(color, float2(x, reflectedY), REFLECTION_SHARPNESS, REFLECTION_OPACITY)
      : color;
}

half4 main(float2 position) {
  float unit = getSceneUnit();
  float horizonY = resolution.y * HORIZON_Y - getParallax() * HORIZON_PARALLAX;
  float2 point = float2(position.x - resolution.x * SUN_X, horizonY - position.y) / unit;
  float3 color = point.y > 0.0 ? drawSky(point, 1.0 - position.y / horizonY) : BLACK;
  color = point.y > 0.0 && point.y < MAX_HEADLAND_HEIGHT
      ? drawHeadlands(color, point, unit * 1.4, 1.0)
      : color;
  color = point.y <= 0.0 ? drawWater(point.x, -point.y) : color;
  return ditherColor(color, position);
}
`;
