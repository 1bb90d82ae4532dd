import { View } from 'react-native';
import { PIN_COLORS } from '@/theme/colors';
import type { PinKind } from '@/utils/pin';
import { PinIcon } from './PinIcon';

export const HALO_SIZE = 72;
const ICON_SIZE = 46;

export function HighlightedPinIcon({ kind }: { kind: PinKind }) {
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: HALO_SIZE, height: HALO_SIZE, backgroundColor: PIN_COLORS.selectionHalo }}
    >
      <PinIcon kind={kind} size={ICON_SIZE} />
    </View>
  );
}
