// Topography: a shaded relief map with contour lines.
// Layers, back to front: shaded terrain, contours, survey marks.
// Motions: the terrain morphs, a survey light travels, a highlight climbs through the contours.

export const topographySource = `
const float3 BASIN_COLOR = float3(0.016, 0.088, 0.118);
const float3 SUMMIT_COLOR = float3(0.064, 0.084, 0.108);
const float3 BASIN_LINE_COLOR = float3(0.22, 0.64, 0.70);
const float3 SUMMIT_LINE_COLOR = float3(1.0, 0.76, 0.46);
const float3 SURVEY_LIGHT_SHIFT = float3(0.115, 0.042, -0.022);  // Added to SUMMIT_COLOR.
const float3 MARK_COLOR = float3(0.26, 0.27, 0.25);

const float MIN_SCENE_UNIT = 480.0;  // dp. Keeps adjacent contours apart in preview tiles.
const float TERRAIN_PARALLAX = 36.0;
const float4 RIDGE_CYCLES = float4(1, -1, 1, -1);
const float CREST_ROUNDING = 0.025;
const float2 HILLSHADE_DIRECTION = float2(0.7, 0.9);
const float HILLSHADE_HALF_SLOPE = 16.0;  // Slope at which shading reaches half of its strength.

const float CONTOURS_PER_ELEVATION_UNIT = 5.0;
const float INDEX_INTERVAL = 5.0;  // Every fifth contour is an index contour.
const float CONTOUR_HALF_WIDTH = 0.32;  // dp
const float INDEX_HALF_WIDTH = 0.7;  // dp
const float EDGE_WIDTH = 0.42;  // Anti-aliasing distance on each side of an edge, in dp.
const float HIGHLIGHT_CYCLES = 8.0;
const float TITLE_AREA_OPACITY = 0.65;  // Contours are dimmer behind the title.

const float2 SURVEY_PATH_CYCLES = float2(3, 2);
const float2 SURVEY_PATH_CENTER = float2(0.5, 0.56);  // Fraction of the canvas.
const float2 SURVEY_PATH_EXTENT = float2(0.32, 0.26);  // Fraction of the canvas.
const float SURVEY_LIGHT_RADIUS = 0.33;  // Fraction of the canvas height.

const float MARK_PARALLAX = 72.0;
const float MARK_SPACING = 97.5;  // dp
const float MARK_ARM_LENGTH = 4.0;  // dp

// Sums four plane waves. Returns (value, d/dx, d/dy); the gradient is analytic because runtime
// effects have no derivative functions.
float3 sampleField(float2 point, float4 xFrequencies, float4 yFrequencies, float4 offsets) {
  float4 angles = point.x * xFrequencies + point.y * yFrequencies + offsets;
  float4 slopes = cos(angles);
  return float3(sumComponents(sin(angles)), dot(slopes, xFrequencies), dot(slopes, yFrequencies));
}

// Returns the rounded absolute value of field with its gradient. Zero crossings become crests.
float3 foldField(float3 field) {
  float magnitude = sqrt(field.x * field.x + CREST_ROUNDING);
  return float3(magnitude, field.yz * (field.x / magnitude));
}

// Returns (elevation, d/dx, d/dy). point is in scene units from the canvas center.
float3 sampleTerrain(float2 point) {
  float3 massifs = sampleField(point, float4(6.1, -4.3, 9.2, 1.7), float4(3.2, 7.4, -2.9, 10.3),
                               float4(0.9, 1.7, 1.4, 1.2));
  float3 ridges = sampleField(point, float4(12.7, -8.1, 3.9, 17.3), float4(5.3, 11.9, 16.1, -9.7),
                              getLoopAngles(RIDGE_CYCLES) + float4(1.0, 3.0, 0.3, 5.0));
  float3 spurs = sampleField(point, float4(33, -27, 13, 67), float4(13, 31, 53, -37),
                             float4(2.0, 0.5, 4.0, 1.0));
  return massifs - foldField(ridges + spurs * 0.27) * 0.7;
}

// Returns the intensity of the survey light in [0, 1].
float getSurveyLight(float2 position) {
  float2 center = sin(phase * (TAU * SURVEY_PATH_CYCLES)) * SURVEY_PATH_EXTENT + SURVEY_PATH_CENTER;
  float lightDistance = distance(position, center * resolution) / resolution.y;
  return 1.0 - smoothstep(0.0, SURVEY_LIGHT_RADIUS, lightDistance);
}

// Returns the opacity of contour contourIndex, whose center line is lineDistance dp from position.
float getContourOpacity(float2 position, float contourIndex, float lineDistance, float light) {
  float isIndex = step(mod(contourIndex + 0.5, INDEX_INTERVAL), 1.0);
  float halfWidth = mix(CONTOUR_HALF_WIDTH, INDEX_HALF_WIDTH, isIndex);
  float coverage = smoothstep(-EDGE_WIDTH, EDGE_WIDTH, halfWidth - lineDistance);
  float highlight = smoothstep(0.8, 1.0, sin(contourIndex * 0.3 - getLoopAngle(HIGHLIGHT_CYCLES)));
  float titleFade = mix(TITLE_AREA_OPACITY, 1.0, smoothstep(0.15, 0.4, position.y / resolution.y));
  return coverage * titleFade * (0.23 + 0.19 * isIndex + max(light, 0.2 * highlight));
}

// Draws a cross. distances holds the dp from the cross center along each axis.
float3 drawMark(float3 color, float2 distances) {
  float stroke = saturate(1.3 - 1.7 * min(distances.x, distances.y));
  return color + MARK_COLOR * stroke * saturate(MARK_ARM_LENGTH - length(distances));
}

half4 main(float2 position) {
  float unit = max(getSceneUnit(), MIN_SCENE_UNIT);
  float2 parallax = float2(0.0, getParallax());
  float2 point = (position - resolution * 0.5 + parallax * TERRAIN_PARALLAX) / unit;
  float3 terrain = sampleTerrain(point);
  float slope = length(terrain.yz) + 0.001;
  float altitude = smoothstep(-3.0, -0.4, terrain.x);
  float hillshade = dot(terrain.yz, HILLSHADE_DIRECTION) / (slope + HILLSHADE_HALF_SLOPE);
  float surveyLight = getSurveyLight(position);
  float3 color = mix(BASIN_COLOR, surveyLight * SURVEY_LIGHT_SHIFT + SUMMIT_COLOR, altitude) *
                 (hillshade + 1.0);

  float contourValue = terrain.x * CONTOURS_PER_ELEVATION_UNIT;
  float contourIndex = floor(contourValue + 0.5);
  float spacing = unit / (slope * CONTOURS_PER_ELEVATION_UNIT);
  float lineDistance = abs(contourValue - contourIndex) * spacing;
  // Closely spaced contours receive less light, which bounds the mean luminance of steep slopes.
  color = lineDistance < INDEX_HALF_WIDTH + EDGE_WIDTH
      ? mix(color, mix(BASIN_LINE_COLOR, SUMMIT_LINE_COLOR, altitude),
            getContourOpacity(position, contourIndex, lineDistance,
                              surveyLight * min(spacing * 0.085, 0.58)))
      : color;

  float2 markOffset = fract((position + parallax * MARK_PARALLAX) / MARK_SPACING) - 0.5;
  color = length(markOffset) < MARK_ARM_LENGTH / MARK_SPACING
      ? drawMark(color, abs(markOffset) * MARK_SPACING)
      : color;
  return ditherColor(color, position);
}
`;
