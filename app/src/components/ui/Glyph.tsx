import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { GlyphName } from '@/theme/fonts';

export function Glyph(props: { name: GlyphName; size: number; color: string }) {
  return <MaterialCommunityIcons aria-hidden {...props} />;
}
