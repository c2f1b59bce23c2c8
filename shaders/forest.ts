// Forest: ridges of conifers in moonlit mist.
// Layers, back to front: sky with stars and moon, four tree rows in mist, moon shafts, foreground
// trees, fireflies.
// Motions: mist drifts, shafts sweep, fireflies wander and blink.
// In this file, lengths are in canvas heights unless stated otherwise.

export const forestSource = `
const float3 SKY_COLOR = float3(0.014, 0.058, 0.088);
const float3 SHADED_MIST_COLOR = float3(0.022, 0.118, 0.110);
const float3 LIT_MIST_COLOR = float3(0.17, 0.345, 0.315);
const float3 TREE_COLOR = float3(0.006, 0.050, 0.048);
const float3 FOREGROUND_COLOR = float3(0.005, 0.027, 0.026);
const float3 MOON_COLOR = float3(0.90, 0.95, 0.84);
const float3 SHAFT_COLOR = float3(0.56, 0.82, 0.72);
const float3 FIREFLY_COLOR = float3(1.0, 0.90, 0.36);

const float2 MOON_CENTER = float2(0.68, 0.3);  // Fraction of the canvas.
const float MOON_RADIUS = 0.021;
const float MOON_HALO_RADIUS = 4.0;  // Moon radii.
const float MOONLIGHT_RADIUS_SQUARED = 0.085;
const float STAR_CELL_SIZE = 34.0;  // dp
const float STAR_EXTENT = 0.035;  // Maximum star radius as a fraction of its cell.
const float HORIZON_Y = 0.4;
const float4 MIST_CYCLES = float4(-4, 2, -1, 6);
const float4 SHAFT_CYCLES = float4(2, -3, 4, -5);

// Row components run from far to near.
const float4 ROW_TOPS = float4(0.385, 0.49, 0.61, 0.775);
const float4 ROW_TREE_HEIGHTS = float4(0.026, 0.05, 0.092, 0.16);
const float4 HILL_FREQUENCIES = float4(8.0, 7.0, 5.5, 4.0);
const float4 HILL_OFFSETS = float4(3.0, 0.9, 2.3, 0.9);
const float4 HILL_AMPLITUDES = float4(0.03, 0.03, 0.026, 0.025);
const float4 TREETOP_OPACITIES = float4(0.34, 0.54, 0.75, 0.95);
const float4 VALLEY_OPACITIES = float4(0.0, 0.02, 0.12, 0.8);
const float4 MIST_START_DEPTHS = float4(0.01, 0.025, 0.04, 0.1);
const float4 MIST_END_DEPTHS = float4(0.11, 0.14, 0.2, 0.3);
const float SOLID_ROW_DEPTH = 1.7;  // Tree heights below a row's top at which it has no gaps.
const float FOREST_PARALLAX = 0.04;  // Fraction of y, so that nearer rows move farther.

const float MAX_CROWN_SLOPE = 0.28;  // Upper bound of half-width per crown size.
const float4 FOREGROUND_TRUNK_X = float4(0.05, 0.21, 0.975, 0.84);  // Fraction of the canvas width.
const float4 FOREGROUND_TIP_Y = float4(0.15, 0.66, 0.42, 0.75);

const float FIREFLY_MIN_Y = 0.55;
const float FIREFLY_CELL_SIZE = 0.066;  // Scene units.
const float FIREFLY_EXTENT = 0.22;  // Glow radius as a fraction of the cell.

// Returns how far each of four conifers extends beyond trunkDistances, or 0 outside it. Crowns
// widen in proportion to crownSizes, and each integer interval of tiers is one branch.
float4 getConiferMargins(float4 trunkDistances, float4 crownSizes, float4 tiers) {
  const float GOLDEN_RATIO = 1.618;
  float4 progress = fract(tiers);
  float4 branchLengths = fract(floor(tiers) * GOLDEN_RATIO) * 0.26 + 0.28;
  float4 halfWidths = (min(progress * 0.5, 1.0 - progress) * branchLengths + 0.1) * crownSizes;
  return max(halfWidths - trunkDistances, 0.0);
}

// Returns the coverage of one row, made of four interleaved grids with one tree per cell. point is
// in tree heights, with y measured from the top of the row.
float getRowCoverage(float2 point, float treeHeight) {
  const float4 TREE_SPACINGS = float4(0.71, 0.83, 0.97, 0.61);
  const float TIERS_PER_TREE = 15.0;
  const float LAYOUT_SEED = 63.0;
  float4 columns = (point.x + LAYOUT_SEED) / TREE_SPACINGS;
  float4 depths = point.y - hashIndices(floor(columns)) * 0.55;
  float4 offsets = (fract(columns) - 0.5) * TREE_SPACINGS;
  // floor(columns * 2.0) changes at each trunk, so left and right branches differ.
  float4 tiers = (depths - abs(offsets) * 0.5) * TIERS_PER_TREE + floor(columns * 2.0) * 3.4;
  float margin = sumComponents(getConiferMargins(abs(offsets), depths, tiers));
  // The base fades in over the last half tree height, which closes any remaining gaps.
  float baseCoverage = (point.y - SOLID_ROW_DEPTH) * 2.0 + 1.0;
  return clamp(margin * treeHeight * resolution.y * 1.2, baseCoverage, 1.0);
}

// Returns the opacity of the tree rows against the mist. Each row occupies one horizontal band, so
// a pixel evaluates only the trees of its own band, over the solid base of the row behind it.
float getRowOpacity(float2 point, float mist) {
  float4 depths = sin(point.x * HILL_FREQUENCIES + HILL_OFFSETS) * HILL_AMPLITUDES - ROW_TOPS +
                  point.y;
  float4 isBelowTop = step(0.0, depths);
  float4 rowMask = isBelowTop - float4(isBelowTop.yzw, 0.0);
  float4 opacities = mix(TREETOP_OPACITIES, VALLEY_OPACITIES,
                         smoothstep(MIST_START_DEPTHS, MIST_END_DEPTHS, depths + mist * 0.012));
  float treeHeight = dot(rowMask, ROW_TREE_HEIGHTS);
  float depth = dot(rowMask, depths);
  float coverage = depth < treeHeight * SOLID_ROW_DEPTH
      ? getRowCoverage(float2(point.x, depth) / treeHeight, treeHeight)
      : 1.0;
  return mix(dot(rowMask.yzw, opacities.xyz), dot(rowMask, opacities), coverage);
}

// Returns the coverage of the foreground branches. depths holds the distance below each tip.
float getBranchCoverage(float4 trunkDistances, float4 crownSizes, float4 depths) {
  float4 twigs = sin(trunkDistances * 240.0 + depths * 130.0);
  float4 needles = sin(trunkDistances * 1500.0 - depths * 420.0 + twigs * 2.0);
  float4 droop = trunkDistances * (0.85 - trunkDistances * 2.2);
  float4 tiers = sqrt(abs(depths - droop + 0.02)) * 50.0 + (twigs + needles) * 0.055;
  // Long branches are nearly horizontal, so they need a wider horizontal anti-aliasing distance.
  float4 edgeWidths = trunkDistances * 0.11 + 0.5 / resolution.y;
  return min(sumComponents(getConiferMargins(trunkDistances, crownSizes, tiers) / edgeWidths), 1.0);
}

// Returns the coverage of the four tall conifers that frame the scene. x is in dp.
float getForegroundCoverage(float x, float y) {
  float4 offsets = (x - resolution.x * FOREGROUND_TRUNK_X) / resolution.y;
  // The shear makes the left and right branches differ.
  float4 depths = y - FOREGROUND_TIP_Y + offsets * 0.15;
  float4 crownSizes = depths / (abs(depths) + 0.92);
  return any(lessThan(abs(offsets), crownSizes * MAX_CROWN_SLOPE))
      ? getBranchCoverage(abs(offsets), crownSizes, depths)
      : 0.0;
}

// Draws a crescent moon and its halo. point is in moon radii from the moon's center.
float3 drawMoon(float3 color, float2 point) {
  const float2 SHADOW_CENTER = float2(-0.42, -0.26);
  float halo = 1.0 - length(point) / MOON_HALO_RADIUS;
  float disc = saturate((1.0 - length(point)) * MOON_RADIUS * resolution.y * 1.5);
  float crescent = smoothstep(0.94, 1.1, distance(point, SHADOW_CENTER));
  return mix(color, MOON_COLOR, mix(halo * halo * halo * 0.14, mix(0.08, 1.0, crescent), disc));
}

// Fades mistColor into the night sky above the horizon, and adds one star per grid cell.
float3 drawSky(float3 mistColor, float2 position, float y) {
  float2 grid = position / STAR_CELL_SIZE;
  float4 random = hashCell(floor(grid));
  float centerDistance = length(getParticleOffset(grid, random, STAR_EXTENT));
  float star = max(random.z - centerDistance / STAR_EXTENT, 0.0);
  return mix(SKY_COLOR + star, mistColor, smoothstep(-0.06, HORIZON_Y, y));
}

// Returns the intensity of the moon shafts. moonOffset.y must be positive.
float getShaftIntensity(float2 moonOffset) {
  const float4 FREQUENCIES = float4(8.0, 15.0, 23.0, 41.0);
  const float4 AMPLITUDES = float4(0.22, 0.18, 0.1, 0.05);
  float4 waves = sin(normalize(moonOffset).x * FREQUENCIES + getLoopAngles(SHAFT_CYCLES));
  float beams = dot(waves, AMPLITUDES) + 0.5;
  return beams * beams * moonOffset.y;
}

// Draws everything behind the foreground trees. y includes parallax; the moon does not scroll.
float3 drawBackground(float2 position, float y) {
  float2 moonOffset = (position - resolution * MOON_CENTER) / resolution.y;
  float moonlight = 1.0 / (dot(moonOffset, moonOffset) / MOONLIGHT_RADIUS_SQUARED + 1.0);
  float4 coarse = sampleWaveNoise(moonOffset * float2(10.0, 30.0), getLoopAngles(MIST_CYCLES));
  float4 fine = sampleWaveNoise(moonOffset.yx * float2(85.0, 30.0), coarse.yzwx * 1.8);
  float mist = sumComponents(fine * 0.45 + coarse);
  float3 color = mix(SHADED_MIST_COLOR, LIT_MIST_COLOR, (moonlight + 0.35) * (mist * 0.05 + 0.6));
  color = y < HORIZON_Y ? drawSky(color, position, y) : color;
  color = length(moonOffset) < MOON_RADIUS * MOON_HALO_RADIUS
      ? drawMoon(color, moonOffset / MOON_RADIUS)
      : color;
  return moonOffset.y > 0.0
      ? mix(color, TREE_COLOR, getRowOpacity(float2(moonOffset.x, y), mist)) +
            getShaftIntensity(moonOffset) * moonlight * SHAFT_COLOR
      : color;
}

// Returns the light from one firefly that is centerDistance cells away.
float3 shadeFirefly(float centerDistance, float4 random) {
  float blinkCycles = floor(random.z * 12.0 + 12.0);
  float blink = saturate(sin(getLoopAngle(blinkCycles) + random.x * 30.0) + 0.4);
  float falloff = 1.0 - centerDistance / FIREFLY_EXTENT;
  float core = 0.001 / (centerDistance * centerDistance + 0.0002);
  float size = mix(0.15, 1.0, random.w * random.w);
  return FIREFLY_COLOR * min((core + 0.3 * falloff) * falloff * size * blink, 1.2);
}

// Returns the light from a grid with one firefly per cell.
float3 shadeFireflies(float2 position) {
  float2 grid = position / (getSceneUnit() * FIREFLY_CELL_SIZE);
  float4 random = hashCell(floor(grid));
  float2 pathCycles = floor(random.xy * 5.0 + 3.0);
  float2 center = sin((phase * pathCycles + random.zw) * TAU) * (0.5 - FIREFLY_EXTENT) + 0.5;
  float centerDistance = distance(fract(grid), center);
  return centerDistance < FIREFLY_EXTENT ? shadeFirefly(centerDistance, random) : BLACK;
}

half4 main(float2 position) {
  float y = position.y / resolution.y * (getParallax() * FOREST_PARALLAX + 1.0);
  float coverage = getForegroundCoverage(position.x, y);
  float3 color = coverage < 1.0
      ? mix(drawBackground(position, y), FOREGROUND_COLOR, coverage)
      : FOREGROUND_COLOR;
  color = y > FIREFLY_MIN_Y
      ? color + shadeFireflies(position) * min((y - FIREFLY_MIN_Y) * 8.0, 1.0)
      : color;
  return ditherColor(color, position);
}
`;
