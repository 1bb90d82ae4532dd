import type { PinKind } from '@/utils/pin';
import { FacilityPinIcon } from './FacilityPinIcon';
import { ReportPinIcon } from './ReportPinIcon';
import { SitePinIcon } from './SitePinIcon';

/** The shape gives the layer and the glyph the category, so color is never the only signal. */
export function PinIcon({ kind, size }: { kind: PinKind; size: number }) {
  switch (kind) {
    case 'pleasant':
    case 'unpleasant':
    case 'mixed_reports':
      return <ReportPinIcon kind={kind} size={size} />;
    case 'superfund':
    case 'brownfield':
    case 'mixed_sites':
      return <SitePinIcon kind={kind} size={size} />;
    default:
      return <FacilityPinIcon category={kind} size={size} />;
  }
}
