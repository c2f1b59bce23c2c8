// Rainbow: two folded silk ribbons with the spectrum across their width.
// Layers, back to front: pleated backdrop, glow, a distant ribbon behind the header, the two
// translucent sheets of the main ribbon.
// Motions: the ribbons undulate and twist, a sheen travels, the backdrop sways.

export const rainbowSource = `
const float3 BACKGROUND_COLOR = float3(0.024, 0.020, 0.046);
const float3 WARM_GLOW_COLOR = float3(0.17, 0.02, 0.14);
const float3 COOL_GLOW_COLOR = float3(0.02, 0.07, 0.24);

const float3 CRIMSON = float3(0.82, 0.05, 0.46);
const float3 ORANGE = float3(1.0, 0.22, 0.13);
const float3 GOLD = float3(1.1, 0.6, 0.05);
const float3 EMERALD = float3(0.0, 0.62, 0.44);
const float3 BLUE = float3(0.03, 0.32, 0.95);
const float3 VIOLET = float3(0.62, 0.16, 1.1);
// Added where the sheen is low, so that unlit orange and gold turn purple instead of brown.
const float3 SHADOW_COLOR = float3(0.04, -0.06, 0.17);
const float3 LUMINANCE_WEIGHTS = float3(0.2126, 0.7152, 0.0722);
const float HIGHLIGHT_COMPRESSION = 7.4;  // Higher values darken folds and raise text contrast.

const float RIBBON_PARALLAX = 48.0;
const float2 RIBBON_CENTER = float2(0.5, 0.55);  // Fraction of the canvas.
const float2 RIBBON_DIRECTION = float2(1.0, 0.6);  // Fraction of the canvas.
// Components: primary undulation, secondary undulation, twist, backdrop undulation.
const float4 WAVE_FREQUENCIES = float4(5.2, 8.3, 3.9, 3.3);
const float4 WAVE_CYCLES = float4(2, -3, 1, -2);
const float2 UNDULATION_AMPLITUDES = float2(0.06, 0.014);  // Scene units.
const float MAX_HALF_WIDTH = 0.17;  // Scene units.
const float CURL_DEPTH = 0.075;  // Scene units.
const float CURL_CENTER = 0.7;  // Fraction of CURL_DEPTH that lies on the ribbon's center line.
const float PLEATS_PER_UNIT = 4.6;
const float2 PLEAT_AMPLITUDES = float2(-0.2, 0.3);
const float THREADS_PER_HALF_WIDTH = 26.0;
const float SHEEN_CYCLES = 9.0;
const float THREAD_HALF_WIDTH = 0.74;  // dp
const float SHEET_OPACITY = 0.62;
const float GLINT_WHITENESS = 0.2;

const float DISTANT_RIBBON_SCALE = 0.36;  // Canvas heights per unit of its own space.
const float DISTANT_RIBBON_Y = 0.2;  // In its own units, as is the next value.
const float DISTANT_RIBBON_MAX_Y = 0.47;
const float DISTANT_RIBBON_OPACITY = 0.6;

// Returns the ribbon color. normalOffset runs from -1 (crimson edge) to 1 (violet edge). The gold
// range is narrow because yellow turns olive at the luminance that text contrast allows.
float3 getSpectrumColor(float normalOffset) {
  // Components: the transitions into orange, gold, emerald and blue.
  const float4 TRANSITION_STARTS = float4(-0.85, -0.42, -0.27, -0.12);
  const float4 TRANSITION_ENDS = float4(-0.38, -0.25, -0.1, 0.42);
  const float VIOLET_START = 0.35;
  const float VIOLET_END = 0.85;
  float4 weights = smoothstep(TRANSITION_STARTS, TRANSITION_ENDS, float4(normalOffset));
  float3 warm = mix(mix(CRIMSON, ORANGE, weights.x), GOLD, weights.y);
  float3 cool = mix(BLUE, VIOLET, smoothstep(VIOLET_START, VIOLET_END, normalOffset));
  return mix(mix(warm, EMERALD, weights.z), cool, weights.w);
}

// Blends one sheet of the ribbon over fabric (diffuse light) and glints (threads and fold edge).
// spread is the distance in dp that one unit of normalOffset covers; it is 0 at the fold.
void blendSheet(float normalOffset, float tangentOffset, float spread, inout float3 fabric,
                inout float3 glints) {
  const float MIN_THREAD_SPACING = 0.6;  // dp
  const float RESOLVED_THREAD_SPACING = 4.6;  // dp
  const float SHEEN_TANGENT_FREQUENCY = 7.0;
  const float SHEEN_NORMAL_FREQUENCY = 3.0;
  const float FOLD_DIFFUSE = 30.0;
  const float FOLD_DIFFUSE_SPREAD = 22.0;  // dp
  const float SHEEN_DIFFUSE = 0.42;
  const float AMBIENT_DIFFUSE = 0.06;
  const float SHEEN_SPECULAR = 0.26;  // Brighter threads interfere with the strokes of small text.
  const float AMBIENT_SPECULAR = 0.1;
  const float FOLD_SPECULAR = 0.7;
  const float FOLD_SPECULAR_FALLOFF = 0.024;  // Per dp of spread.
  const float EDGE_FADE_WIDTH = 0.45;
  float threadSpacing = spread / THREADS_PER_HALF_WIDTH;
  float threadDistance = abs(fract(normalOffset * THREADS_PER_HALF_WIDTH) - 0.5) * threadSpacing;
  // Threads fade out where they are too close to resolve, which prevents moire.
  float threadCoverage = max(1.0 - threadDistance / THREAD_HALF_WIDTH, 0.0) *
                         smoothstep(MIN_THREAD_SPACING, RESOLVED_THREAD_SPACING, threadSpacing);
  float sheen = sin(tangentOffset * SHEEN_TANGENT_FREQUENCY +
                    normalOffset * SHEEN_NORMAL_FREQUENCY -
                    getLoopAngle(SHEEN_CYCLES)) * 0.5 + 0.5;
  float diffuse = FOLD_DIFFUSE / (spread + FOLD_DIFFUSE_SPREAD) + sheen * sheen * SHEEN_DIFFUSE +
                  AMBIENT_DIFFUSE;
  float specular = threadCoverage * (sheen * SHEEN_SPECULAR + AMBIENT_SPECULAR) +
                   max(FOLD_SPECULAR - spread * FOLD_SPECULAR_FALLOFF, 0.0);
  float edgeFade = smoothstep(0.0, EDGE_FADE_WIDTH, 1.0 - normalOffset * normalOffset);
  float3 color = getSpectrumColor(normalOffset) * edgeFade;
  fabric = mix(fabric, SHADOW_COLOR * (1.0 - sheen), edgeFade * SHEET_OPACITY) + color * diffuse;
  glints += (color + GLINT_WHITENESS * edgeFade) * specular;
}

// Draws both sheets. The ribbon's cross-section projects to the parabola
// offset = CURL_DEPTH * normalOffset^2 + halfWidth * normalOffset, so a pixel shows one sheet per
// root. foldDistance is the distance in units from the vertex, where the sheets meet.
float3 drawSheets(float3 color, float foldDistance, float halfWidth, float tangentOffset,
                  float unit) {
  float root = sqrt(foldDistance * (4.0 * CURL_DEPTH));
  float2 normalOffset = (float2(root, -root) - halfWidth) / (2.0 * CURL_DEPTH);
  float3 fabric = color;
  float3 glints = BLACK;
  if (abs(normalOffset.x) < 1.0) {
    blendSheet(normalOffset.x, tangentOffset, root * unit, fabric, glints);
  }
  if (abs(normalOffset.y) < 1.0) {
    blendSheet(normalOffset.y, tangentOffset, root * unit, fabric, glints);
  }
  float gain = inversesqrt(dot(fabric * fabric, LUMINANCE_WEIGHTS * HIGHLIGHT_COMPRESSION) + 1.0);
  return mix(color, (fabric + glints) * gain, min(foldDistance * unit * EDGE_SHARPNESS, 1.0));
}

// Draws a ribbon whose center line is offset units away. unit is the length of one unit in dp.
float3 drawRibbon(float3 color, float offset, float halfWidth, float tangentOffset, float unit) {
  float foldDistance = offset + halfWidth * halfWidth / (4.0 * CURL_DEPTH) +
                       CURL_CENTER * CURL_DEPTH;
  float edgeDistance = abs(halfWidth) + (1.0 - CURL_CENTER) * CURL_DEPTH - offset;
  return min(foldDistance, edgeDistance) > 0.0
      ? drawSheets(color, foldDistance, halfWidth, tangentOffset, unit)
      : color;
}

// Draws the horizontal ribbon that stays visible above a full screen of content.
float3 drawDistantRibbon(float3 color, float2 position) {
  const float MIN_CANVAS_HEIGHT = 400.0;  // dp. Preview tiles have room for one ribbon only.
  const float TANGENT_SCALE = 0.55;
  const float TANGENT_START = 0.45;
  float unit = resolution.y * DISTANT_RIBBON_SCALE;
  float2 point = position / unit;
  float tangentOffset = point.x * TANGENT_SCALE + TANGENT_START;
  float4 waves = sin(tangentOffset * WAVE_FREQUENCIES + getLoopAngles(WAVE_CYCLES));
  float offset = point.y - DISTANT_RIBBON_Y - dot(waves.xy, UNDULATION_AMPLITUDES);
  return mix(color, drawRibbon(color, offset, waves.z * MAX_HALF_WIDTH, tangentOffset, unit),
             step(MIN_CANVAS_HEIGHT, resolution.y) * DISTANT_RIBBON_OPACITY);
}

// Returns the light from the pleats and from the glow around the ribbon, which is offset scene
// units away. The glow is cool beside the ribbon's violet edge and warm beside its crimson edge.
float3 shadeBackdrop(float pleatCoordinate, float offset, float halfWidth) {
  const float PLEAT_EDGE_SLOPE = 22.0;
  const float PLEAT_INTENSITY = 0.8;
  const float GLOW_INTENSITY = 0.011;
  const float GLOW_RADIUS_SQUARED = 0.02;
  const float WARM_LIMIT = -0.04;
  const float COOL_LIMIT = 0.025;
  float progress = fract(pleatCoordinate + 0.5);
  float pleat = min(progress * progress * progress, (1.0 - progress) * PLEAT_EDGE_SLOPE);
  float glow = GLOW_INTENSITY / (offset * offset + GLOW_RADIUS_SQUARED);
  float coolness = smoothstep(WARM_LIMIT, COOL_LIMIT, offset * halfWidth);
  return mix(WARM_GLOW_COLOR, COOL_GLOW_COLOR, coolness) * mix(pleat * PLEAT_INTENSITY, 1.0, glow);
}

half4 main(float2 position) {
  float2 center = resolution * RIBBON_CENTER - float2(0.0, parallax * RIBBON_PARALLAX);
  float2 point = (position - center) / sceneUnit;
  // The ribbon follows the canvas diagonal, so it crosses the canvas at every aspect ratio.
  float2 diagonal = normalize(resolution * RIBBON_DIRECTION);
  float tangentOffset = dot(point, diagonal * float2(1.0, -1.0));
  float lateral = dot(point, diagonal.yx);

  float4 waves = sin(tangentOffset * WAVE_FREQUENCIES + getLoopAngles(WAVE_CYCLES));
  float offset = lateral - dot(waves.xy, UNDULATION_AMPLITUDES);
  float halfWidth = waves.z * MAX_HALF_WIDTH;

  float pleatCoordinate = lateral * PLEATS_PER_UNIT + dot(waves.xw, PLEAT_AMPLITUDES);
  float3 color = shadeBackdrop(pleatCoordinate, offset, halfWidth);
  color = position.y < resolution.y * (DISTANT_RIBBON_SCALE * DISTANT_RIBBON_MAX_Y)
      ? drawDistantRibbon(color, position)
      : color;
  color = drawRibbon(color, offset, halfWidth, tangentOffset, sceneUnit);
  return half4(color + BACKGROUND_COLOR, 1.0);
}
`;
