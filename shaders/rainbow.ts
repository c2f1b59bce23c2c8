// Rainbow: a folded silk ribbon with the spectrum across its width.
// Layers, back to front: pleated backdrop, glow, the two translucent sheets of the ribbon, dust.
// Motions: the ribbon undulates and twists, a sheen travels, the backdrop sways, dust rises.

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
// Components: primary undulation, secondary undulation, twist, backdrop undulation.
const float4 WAVE_FREQUENCIES = float4(5.2, 8.3, 3.9, 3.3);
const float4 WAVE_CYCLES = float4(2, -3, 1, -2);
const float2 UNDULATION_AMPLITUDES = float2(0.06, 0.014);  // Scene units.
const float MAX_HALF_WIDTH = 0.17;  // Scene units.
const float CURL_DEPTH = 0.075;  // Scene units.
const float PLEATS_PER_UNIT = 4.6;
const float2 PLEAT_AMPLITUDES = float2(-0.2, 0.3);
const float THREADS_PER_HALF_WIDTH = 26.0;
const float SHEEN_CYCLES = 9.0;
const float THREAD_HALF_WIDTH = 0.74;  // dp
const float SHEET_OPACITY = 0.62;
const float GLINT_WHITENESS = 0.26;

const float DUST_PARALLAX = 90.0;
const float DUST_CELL_SIZE = 58.0;  // dp
const float DUST_ROW_COUNT = 8.0;  // Period of the pattern, and rows that it rises per loop.
const float DUST_EXTENT = 0.08;  // Maximum particle radius as a fraction of its cell.
const float DUST_TWINKLE_CYCLES = 14.0;

// Returns the ribbon color. normalOffset runs from -1 (crimson edge) to 1 (violet edge). The gold range
// is narrow because yellow turns olive at the luminance that text contrast allows.
float3 getSpectrumColor(float normalOffset) {
  // Components: the transitions into orange, gold, emerald and blue.
  const float4 TRANSITION_STARTS = float4(-0.85, -0.42, -0.27, -0.12);
  const float4 TRANSITION_ENDS = float4(-0.38, -0.25, -0.1, 0.42);
  float4 weights = smoothstep(TRANSITION_STARTS, TRANSITION_ENDS, float4(normalOffset));
  float3 warm = mix(mix(CRIMSON, ORANGE, weights.x), GOLD, weights.y);
  float3 cool = mix(BLUE, VIOLET, smoothstep(0.35, 0.85, normalOffset));
  return mix(mix(warm, EMERALD, weights.z), cool, weights.w);
}

// Blends one sheet of the ribbon over fabric (diffuse light) and glints (threads and fold edge).
// spread is the distance in dp that one unit of normalOffset covers; it is 0 at the fold.
void blendSheet(float normalOffset, float tangentOffset, float spread, inout float3 fabric, inout float3 glints) {
  float threadSpacing = spread / THREADS_PER_HALF_WIDTH;
  float threadDistance = abs(fract(normalOffset * THREADS_PER_HALF_WIDTH) - 0.5) * threadSpacing;
  // Threads fade out where they are too close to resolve, which prevents moire.
  float threadCoverage = max(1.0 - threadDistance / THREAD_HALF_WIDTH, 0.0) *
                         smoothstep(0.6, 4.6, threadSpacing);
  float sheen = sin(tangentOffset * 7.0 + normalOffset * 3.0 - getLoopAngle(SHEEN_CYCLES)) * 0.5 + 0.5;
  float diffuse = 30.0 / (spread + 22.0) + sheen * sheen * 0.42 + 0.06;
  float specular = threadCoverage * (sheen * 0.4 + 0.14) + max(0.7 - spread * 0.024, 0.0);
  float edgeFade = smoothstep(0.0, 0.45, 1.0 - normalOffset * normalOffset);
  float3 color = getSpectrumColor(normalOffset) * edgeFade;
  fabric = mix(fabric, SHADOW_COLOR * (1.0 - sheen), edgeFade * SHEET_OPACITY) + color * diffuse;
  glints += (color + GLINT_WHITENESS * edgeFade) * specular;
}

// Draws the ribbon. Its cross-section projects to the parabola
// offset = CURL_DEPTH * normalOffset^2 + halfWidth * normalOffset, so a pixel shows up to two sheets, one per
// root. foldDistance is the distance in scene units from the vertex, where the sheets meet.
float3 drawRibbon(float3 color, float foldDistance, float halfWidth, float tangentOffset, float unit) {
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
  return mix(color, (fabric + glints) * gain, min(foldDistance * unit * 1.5, 1.0));
}

// Returns the light from one dust particle. falloff is 1 at its center and 0 at its edge.
float3 shadeParticle(float falloff, float4 random) {
  float twinkle = max(sin(getLoopAngle(DUST_TWINKLE_CYCLES) + random.x * 40.0), 0.0);
  float profile = pow(falloff, mix(3.0, 12.0, random.w));
  return (getSpectrumColor(random.z * 2.0 - 1.0) + 0.4) * (profile * twinkle);
}

// Returns the light from a rising grid with one dust particle per cell.
float3 shadeDust(float2 position) {
  float2 grid = position / DUST_CELL_SIZE;
  grid.y = mod(grid.y + phase * DUST_ROW_COUNT, DUST_ROW_COUNT);
  float4 random = hashCell(floor(grid));
  float falloff = 1.0 - length(getParticleOffset(grid, random, DUST_EXTENT)) / DUST_EXTENT;
  return falloff > 0.0 ? shadeParticle(falloff, random) : BLACK;
}

// Returns the light from the pleats and from the glow around the ribbon, which is offset scene
// units away. The glow is cool beside the ribbon's violet edge and warm beside its crimson edge.
float3 shadeBackdrop(float pleatCoordinate, float offset, float halfWidth) {
  float progress = fract(pleatCoordinate + 0.5);
  float pleat = min(progress * progress * progress, (1.0 - progress) * 22.0);
  float glow = 0.011 / (offset * offset + 0.02);
  float coolness = smoothstep(-0.04, 0.025, offset * halfWidth);
  return mix(WARM_GLOW_COLOR, COOL_GLOW_COLOR, coolness) * mix(pleat * 0.8, 1.0, glow);
}

half4 main(float2 position) {
  float unit = getSceneUnit();
  float2 parallax = float2(0.0, getParallax());
  float2 point = (position - resolution * RIBBON_CENTER + parallax * RIBBON_PARALLAX) / unit;
  // The ribbon follows the canvas diagonal, so it crosses the canvas at every aspect ratio.
  float2 diagonal = normalize(resolution * float2(1.0, 0.6));
  float tangentOffset = dot(point, diagonal * float2(1.0, -1.0));
  float lateral = dot(point, diagonal.yx);

  float4 waves = sin(tangentOffset * WAVE_FREQUENCIES + getLoopAngles(WAVE_CYCLES));
  float offset = lateral - dot(waves.xy, UNDULATION_AMPLITUDES);
  float halfWidth = waves.z * MAX_HALF_WIDTH;
  float foldDistance = offset + halfWidth * halfWidth / (4.0 * CURL_DEPTH) + 0.7 * CURL_DEPTH;

  float pleatCoordinate = lateral * PLEATS_PER_UNIT + dot(waves.xw, PLEAT_AMPLITUDES);
  float3 color = shadeBackdrop(pleatCoordinate, offset, halfWidth);
  color = foldDistance > 0.0 ? drawRibbon(color, foldDistance, halfWidth, tangentOffset, unit) : color;
  color += shadeDust(position + parallax * DUST_PARALLAX);
  return ditherColor(color + BACKGROUND_COLOR, position);
}
`;
