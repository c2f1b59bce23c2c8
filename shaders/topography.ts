// Topography: a relief map cut from stacked sheets. Tone and soft shadows carry the relief, because
// thin bright lines have the weight of text strokes and compete with labels.
// Layers, back to front: terraces, their shadows, their lit edges.
// Motions: the terrain morphs, a survey light travels, a highlight climbs through the terraces.

export const topographySource = `
const float3 BASIN_COLOR = float3(0.016, 0.21, 0.265);
const float3 LOWLAND_COLOR = float3(0.08, 0.175, 0.215);
const float3 UPLAND_COLOR = float3(0.165, 0.18, 0.185);
const float3 SUMMIT_COLOR = float3(0.36, 0.255, 0.15);
const float3 BASIN_EDGE_COLOR = float3(0.22, 0.56, 0.60);
const float3 SUMMIT_EDGE_COLOR = float3(0.74, 0.57, 0.35);
// Elevations of the transitions into the lowland, upland and summit colors.
const float3 TINT_STARTS = float3(-4.2, -1.8, -0.8);
const float3 TINT_ENDS = float3(-1.4, 0.0, 2.8);

const float MIN_SCENE_UNIT = 420.0;  // dp. Keeps adjacent edges apart in preview tiles.
const float2 SUMMIT_POSITION = float2(0.68, 0.24);  // Fraction of the canvas.
const float TERRAIN_PARALLAX = 36.0;
const float4 RIDGE_CYCLES = float4(1, -1, 1, -1);
const float TERRACES_PER_ELEVATION_UNIT = 3.2;
const float MIN_SLOPE = 0.001;  // Prevents division by zero on level ground.

const float2 LIGHT_DIRECTION = float2(0.6, 0.8);  // Unit vector, from the top left.
const float SHADOW_WIDTH = 5.5;  // dp, beside an edge that is parallel to the light.
const float SHADOW_WIDTH_VARIATION = 4.0;  // dp
const float SHADOW_OPACITY = 0.24;
const float SHADOW_OPACITY_VARIATION = 0.13;
const float ANTIALIASING_WIDTH = 0.7;  // dp
const float EDGE_WIDTH = 1.5;  // dp
const float EDGE_OPACITY = 0.08;
const float EDGE_OPACITY_VARIATION = 0.05;

const float HIGHLIGHT_CYCLES = 10.0;
const float HIGHLIGHT_ANGLE_PER_TERRACE = 0.55;
const float HIGHLIGHT_THRESHOLD = 0.7;
const float HIGHLIGHT_GAIN = 0.55;

const float2 SURVEY_PATH_CYCLES = float2(3, 2);
const float2 SURVEY_PATH_CENTER = float2(0.5, 0.56);  // Fraction of the canvas.
const float2 SURVEY_PATH_EXTENT = float2(0.32, 0.2);  // Fraction of the canvas.
const float SURVEY_LIGHT_RADIUS = 0.33;  // Fraction of the canvas height.
const float SURVEY_LIGHT_FACE_GAIN = 0.3;
const float SURVEY_LIGHT_EDGE_GAIN = 0.8;

// Sums four plane waves. Returns (value, d/dx, d/dy); the gradient is analytic because runtime
// effects have no derivative functions.
float3 sampleField(float2 point, float4 xFrequencies, float4 yFrequencies, float4 offsets) {
  float4 angles = point.x * xFrequencies + point.y * yFrequencies + offsets;
  float4 slopes = cos(angles);
  return float3(sumComponents(sin(angles)), dot(slopes, xFrequencies), dot(slopes, yFrequencies));
}

// Returns the rounded absolute value of field with its gradient. Zero crossings become crests.
float3 foldField(float3 field) {
  const float CREST_ROUNDING = 0.16;
  float magnitude = sqrt(field.x * field.x + CREST_ROUNDING);
  return float3(magnitude, field.yz * (field.x / magnitude));
}

// Returns (elevation, d/dx, d/dy). point is in scene units from SUMMIT_POSITION.
float3 sampleTerrain(float2 point) {
  const float4 MASSIF_X_FREQUENCIES = float4(6.1, -4.3, 9.2, 1.7);
  const float4 MASSIF_Y_FREQUENCIES = float4(3.2, 7.4, -2.9, 10.3);
  const float4 MASSIF_OFFSETS = float4(0.9, 1.7, 1.4, 1.2);
  const float4 RIDGE_X_FREQUENCIES = float4(12.7, -8.1, 3.9, 17.3);
  const float4 RIDGE_Y_FREQUENCIES = float4(5.3, 11.9, 16.1, -9.7);
  const float4 RIDGE_OFFSETS = float4(1.0, 3.0, 0.3, 5.0);
  const float RIDGE_AMPLITUDE = 0.7;
  const float4 SPUR_X_FREQUENCIES = float4(33.0, -27.0, 13.0, 67.0);
  const float4 SPUR_Y_FREQUENCIES = float4(13.0, 31.0, 53.0, -37.0);
  const float4 SPUR_OFFSETS = float4(2.0, 0.5, 4.0, 1.0);
  const float SPUR_AMPLITUDE = 0.22;
  float3 massifs = sampleField(point, MASSIF_X_FREQUENCIES, MASSIF_Y_FREQUENCIES, MASSIF_OFFSETS);
  float3 ridges = sampleField(point, RIDGE_X_FREQUENCIES, RIDGE_Y_FREQUENCIES,
                              getLoopAngles(RIDGE_CYCLES) + RIDGE_OFFSETS);
  float3 spurs = sampleField(point, SPUR_X_FREQUENCIES, SPUR_Y_FREQUENCIES, SPUR_OFFSETS);
  return massifs - foldField(ridges + spurs * SPUR_AMPLITUDE) * RIDGE_AMPLITUDE;
}

// Returns the intensity of the survey light in [0, 1].
float getSurveyLight(float2 position) {
  float2 center = sin(phase * (TAU * SURVEY_PATH_CYCLES)) * SURVEY_PATH_EXTENT + SURVEY_PATH_CENTER;
  float lightDistance = distance(position, center * resolution) / resolution.y;
  return 1.0 - smoothstep(0.0, SURVEY_LIGHT_RADIUS, lightDistance);
}

// Returns the opacity of a terrace's edge, edgeDistance dp inside it. exposure runs from -1 where
// the edge faces away from the light to 1 where it faces the light.
float getEdgeOpacity(float terraceIndex, float edgeDistance, float exposure, float surveyLight) {
  float wave = sin(terraceIndex * HIGHLIGHT_ANGLE_PER_TERRACE - getLoopAngle(HIGHLIGHT_CYCLES));
  float gain = smoothstep(HIGHLIGHT_THRESHOLD, 1.0, wave) * HIGHLIGHT_GAIN +
               surveyLight * SURVEY_LIGHT_EDGE_GAIN + 1.0;
  float coverage = smoothstep(0.0, ANTIALIASING_WIDTH,
                              min(edgeDistance, EDGE_WIDTH - edgeDistance));
  return coverage * gain * (exposure * EDGE_OPACITY_VARIATION + EDGE_OPACITY);
}

// Returns the opacity of the shadow on a terrace. edgeDistances holds the dp to the terrace's own
// edge and to the edge of the next terrace up.
float getShadowOpacity(float2 edgeDistances, float exposure) {
  // The shadow of the terrace below extends across the edge, which anti-aliases the step.
  float2 widths = float2(ANTIALIASING_WIDTH, SHADOW_WIDTH - exposure * SHADOW_WIDTH_VARIATION);
  float2 falloffs = saturate(1.0 - edgeDistances / widths);
  return max(falloffs.x, falloffs.y * falloffs.y) *
         (SHADOW_OPACITY - exposure * SHADOW_OPACITY_VARIATION);
}

half4 main(float2 position) {
  float unit = max(sceneUnit, MIN_SCENE_UNIT);
  float2 summit = resolution * SUMMIT_POSITION - float2(0.0, parallax * TERRAIN_PARALLAX);
  float3 terrain = sampleTerrain((position - summit) / unit) * TERRACES_PER_ELEVATION_UNIT;
  float slope = length(terrain.yz) + MIN_SLOPE;
  float exposure = dot(terrain.yz, LIGHT_DIRECTION) / slope;
  float terraceIndex = floor(terrain.x);
  float2 edgeDistances = abs(terrain.x - terraceIndex - float2(0.0, 1.0)) * (unit / slope);
  float surveyLight = getSurveyLight(position);

  float3 tints = smoothstep(TINT_STARTS, TINT_ENDS,
                            float3(terraceIndex / TERRACES_PER_ELEVATION_UNIT));
  float3 color = mix(mix(mix(BASIN_COLOR, LOWLAND_COLOR, tints.x), UPLAND_COLOR, tints.y),
                     SUMMIT_COLOR, tints.z);
  color *= (surveyLight * SURVEY_LIGHT_FACE_GAIN + 1.0) *
           (1.0 - getShadowOpacity(edgeDistances, exposure));
  color = edgeDistances.x < EDGE_WIDTH
      ? mix(color, mix(BASIN_EDGE_COLOR, SUMMIT_EDGE_COLOR, tints.y),
            getEdgeOpacity(terraceIndex, edgeDistances.x, exposure, surveyLight))
      : color;
  return half4(color, 1.0);
}
`;
