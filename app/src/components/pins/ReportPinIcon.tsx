import { View } from 'react-native';
import { Glyph } from '@/components/ui/Glyph';
import { PIN_COLORS, SHADOWS } from '@/theme/colors';
import type { ReportPinKind } from '@/utils/pin';

const BORDER_COLORS: Record<ReportPinKind, string> = {
  pleasant: PIN_COLORS.pleasant,
  unpleasant: PIN_COLORS.unpleasantOutline,
  mixed_reports: PIN_COLORS.mixed,
};

/** A green flower, an amber cloud, or both for a cluster that mixes them. */
export function ReportPinIcon({ kind, size }: { kind: ReportPinKind; size: number }) {
  const glyphSize = Math.round(size * (kind === 'mixed_reports' ? 0.42 : 0.6));
  return (
    <View
      className="flex-row items-center justify-center rounded-full border-2"
      style={{
        width: size,
        height: size,
        backgroundColor: PIN_COLORS.outline,
        borderColor: BORDER_COLORS[kind],
        boxShadow: SHADOWS.pin,
      }}
    >
      {kind !== 'unpleasant' && (
        <Glyph name="flower" size={glyphSize} color={PIN_COLORS.pleasant} />
      )}
      {kind !== 'pleasant' && <Glyph name="cloud" size={glyphSize} color={PIN_COLORS.unpleasant} />}
    </View>
  );
}
