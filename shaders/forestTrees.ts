// The trees of the Forest scene: four distant rows, and two spruces that frame the canvas.
// Lengths are in canvas heights unless stated otherwise.

export const forestTreesSource = `
// Row components run from far to near.
const float4 ROW_TOPS = float4(0.385, 0.49, 0.61, 0.775);
const float4 ROW_TREE_HEIGHTS = float4(0.026, 0.05, 0.092, 0.16);
const float4 HILL_FREQUENCIES = float4(8.0, 7.0, 5.5, 4.0);
const float4 HILL_OFFSETS = float4(3.0, 0.9, 2.3, 0.9);
const float4 HILL_AMPLITUDES = float4(0.03, 0.03, 0.026, 0.025);
const float4 TREETOP_OPACITIES = float4(0.34, 0.52, 0.7, 0.88);
const float4 VALLEY_OPACITIES = float4(0.0, 0.02, 0.1, 0.6);
const float4 MIST_START_DEPTHS = float4(0.01, 0.025, 0.04, 0.1);
const float4 MIST_END_DEPTHS = float4(0.11, 0.13, 0.18, 0.28);
const float MIST_DISPLACEMENT = 0.012;
const float SOLID_ROW_DEPTH = 1.05;  // Tree heights below a row's top at which it has no gaps.

// The trunks of the spruces stand on the side edges of the canvas.
const float LEFT_SPRUCE_TIP_Y = -0.36;
const float RIGHT_SPRUCE_TIP_Y = -0.07;
const float MAX_CROWN_RADIUS = 0.146;  // Limit that the radius approaches with depth.
const float HALF_RADIUS_DEPTH = 0.62;  // Depth below the tip at which it is half of that limit.
const float TRUNK_RADIUS = 0.1;  // Crown radii.
const float WIND_CYCLES = 17.0;

// Returns the coverage of one row, made of four interleaved grids with one tree per cell. point is
// in tree heights, with y measured from the top of the row.
float getRowCoverage(float2 point, float treeHeight) {
  const float4 TREE_SPACINGS = float4(0.71, 0.83, 0.97, 0.61);
  const float LAYOUT_SEED = 63.0;
  const float HEIGHT_VARIATION = 0.55;
  const float TIERS_PER_TREE = 19.0;
  const float TIER_DROOP = 0.5;
  const float TIER_OFFSET_PER_SIDE = 3.4;
  const float CORE_SLOPE = 0.1;
  const float MIN_BRANCH_SLOPE = 0.25;
  const float BRANCH_SLOPE_VARIATION = 0.45;
  float4 columns = (point.x + LAYOUT_SEED) / TREE_SPACINGS;
  float4 depths = point.y - hashIndices(floor(columns)) * HEIGHT_VARIATION;
  float4 trunkDistances = abs(fract(columns) - 0.5) * TREE_SPACINGS;
  // floor(columns * 2.0) changes at each trunk, so left and right branches differ.
  float4 tiers = (depths - trunkDistances * TIER_DROOP) * TIERS_PER_TREE +
                 floor(columns * 2.0) * TIER_OFFSET_PER_SIDE;
  float4 progress = fract(tiers);
  float4 slopes = (fract(floor(tiers) * GOLDEN_RATIO) * BRANCH_SLOPE_VARIATION + MIN_BRANCH_SLOPE) *
                  (progress - progress * progress) + CORE_SLOPE;
  float margin = sumComponents(max(slopes * depths - trunkDistances, 0.0));
  // The base fades in over the last half tree height, which closes any remaining gaps.
  float baseCoverage = (point.y - SOLID_ROW_DEPTH) * 2.0 + 1.0;
  return saturate(max(margin * treeHeight * resolution.y, baseCoverage));
}

// Returns the opacity of the tree rows against the mist. Each row occupies one horizontal band, so
// a pixel evaluates only the trees of its own band, over the solid base of the row behind it.
float getRowOpacity(float2 point, float mist) {
  float4 depths = sin(point.x * HILL_FREQUENCIES + HILL_OFFSETS) * HILL_AMPLITUDES - ROW_TOPS +
                  point.y;
  float4 isBelowTop = step(0.0, depths);
  float4 rowMask = isBelowTop - float4(isBelowTop.yzw, 0.0);
  float4 opacities = mix(TREETOP_OPACITIES, VALLEY_OPACITIES,
      smoothstep(MIST_START_DEPTHS, MIST_END_DEPTHS, depths + mist * MIST_DISPLACEMENT));
  float treeHeight = dot(rowMask, ROW_TREE_HEIGHTS);
  float depth = dot(rowMask, depths);
  float coverage = depth < treeHeight * SOLID_ROW_DEPTH
      ? getRowCoverage(float2(point.x, depth) / treeHeight, treeHeight)
      : 1.0;
  return mix(dot(rowMask.yzw, opacities.xyz), dot(rowMask, opacities), coverage);
}

// Returns the coverage of four interleaved sets of boughs. A bough droops from the trunk, turns up
// at its tip, and carries a fringe of twigs. reach is trunkDistance in crown radii.
float getBoughCoverage(float trunkDistance, float depth, float reach) {
  const float4 BOUGH_FREQUENCIES = float4(17.0, 21.3, 25.1, 29.7);
  const float4 BOUGH_SEEDS = float4(11.0, 47.3, 83.6, 131.8);
  const float4 DROOPS = float4(0.95, 0.7, 1.15, 0.8);
  const float TIP_LIFT = 0.46;
  const float MIN_BOUGH_LENGTH = 0.52;  // Crown radii.
  const float SPINE_POSITION = 0.2;  // Fraction of a bough's interval that is above its spine.
  const float UPPER_FRINGE_SCALE = 3.0;
  const float FRINGE_TAPER = 0.3;  // Crown radii from the tip at which the fringe is half grown.
  const float TWIG_SLANT = 0.035;
  const float TWIG_FREQUENCY = 420.0;
  const float CLUMP_FREQUENCY = 53.0;
  const float CLUMP_AMPLITUDE = 0.55;
  const float MIN_FRINGE = 0.16;
  const float SHARPNESS = 0.022;
  const float WIND_FREQUENCY = 9.0;
  const float WIND_AMPLITUDE = 0.045;
  float lift = reach * TIP_LIFT +
               sin(getLoopAngle(WIND_CYCLES) + depth * WIND_FREQUENCY) * WIND_AMPLITUDE;
  // The square root packs boughs more closely near the tip of the tree.
  float4 boughs = sqrt(abs(depth - (DROOPS - lift) * trunkDistance)) * BOUGH_FREQUENCIES +
                  BOUGH_SEEDS;
  float4 random = hashIndices(floor(boughs));
  float4 tipDistances = max(random * (1.0 - MIN_BOUGH_LENGTH) + (MIN_BOUGH_LENGTH - reach), 0.0);
  float4 offsets = fract(boughs) - SPINE_POSITION;
  float4 spineDistances = max(offsets, offsets * -UPPER_FRINGE_SCALE);
  float4 roots = trunkDistance - spineDistances * TWIG_SLANT + random;
  float4 twigs = roots * TWIG_FREQUENCY;
  float4 fringe = (0.5 - abs(fract(twigs) - 0.5)) * fract(floor(twigs) * GOLDEN_RATIO) +
                  abs(fract(roots * CLUMP_FREQUENCY) - 0.5) * CLUMP_AMPLITUDE + MIN_FRINGE;
  float4 margins = fringe * tipDistances / (tipDistances + FRINGE_TAPER) - spineDistances;
  float margin = sumComponents(max(margins, max(TRUNK_RADIUS - reach, 0.0)));
  return min(margin * resolution.y * SHARPNESS, 1.0);
}

// Returns the coverage of the spruce at the side edge that is nearer to x, which is in dp.
float getSpruceCoverage(float x, float y) {
  // Boughs are longer on a wider canvas. On a phone, the weighted size is the canvas height.
  const float2 SIZE_WEIGHTS = float2(0.6, 0.724);
  float trunkDistance = min(x, resolution.x - x) / dot(resolution, SIZE_WEIGHTS);
  float depth = y - (x * 2.0 < resolution.x ? LEFT_SPRUCE_TIP_Y : RIGHT_SPRUCE_TIP_Y);
  float crownRadius = depth / (depth + HALF_RADIUS_DEPTH) * MAX_CROWN_RADIUS;
  return trunkDistance < crownRadius
      ? getBoughCoverage(trunkDistance, depth, trunkDistance / crownRadius)
      : 0.0;
}
`;
