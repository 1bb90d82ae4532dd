import type { FacilityCategory, SiteType } from '@waft/core';
import type { GlyphName } from '@/theme/fonts';

export const FACILITY_CATEGORY_CONTENT: Record<
  FacilityCategory,
  { label: string; glyph: GlyphName }
> = {
  wastewater: { label: 'Wastewater', glyph: 'water-pump' },
  landfill: { label: 'Landfill', glyph: 'dump-truck' },
  farm_animal: { label: 'Farms and animals', glyph: 'cow' },
  paper_mill: { label: 'Paper mill', glyph: 'paper-roll' },
  rendering: { label: 'Rendering', glyph: 'bone' },
  refinery: { label: 'Refinery', glyph: 'barrel' },
  asphalt: { label: 'Asphalt', glyph: 'road-variant' },
  brewery_distillery: { label: 'Brewery or distillery', glyph: 'glass-mug-variant' },
  food_processing: { label: 'Food processing', glyph: 'food-drumstick' },
  other: { label: 'Other', glyph: 'factory' },
};

export const SITE_TYPE_CONTENT: Record<SiteType, { label: string; description: string }> = {
  superfund: {
    label: 'Superfund site',
    description: 'Land that is or was in EPA’s long-term cleanup program.',
  },
  brownfield: {
    label: 'Brownfield',
    description: 'Land whose reuse may be complicated by past contamination.',
  },
};

export const LAYER_TITLES = { report: 'Reports', facility: 'Facilities', site: 'Sites' };
