import type { ContaminatedSite } from '@waft/core';
import type { NplStatuses } from './fetchNplStatuses';
import type { Cleanup } from './parseCleanups';

const UNKNOWN_STATUS_LABEL = 'Status unavailable';

const LABELS_BY_NPL_STATUS = new Map([
  ['NPL Site', 'On the National Priorities List'],
  ['Proposed NPL Site', 'Proposed for the National Priorities List'],
  ['Deleted NPL Site', 'Removed from the National Priorities List'],
]);

function toNplSite(
  { superfundSite, hasNplSymbol }: Cleanup,
  nplStatuses: NplStatuses | null,
): ContaminatedSite | null {
  if (!superfundSite) return null;
  if (!nplStatuses) return hasNplSymbol ? { ...superfundSite, status: UNKNOWN_STATUS_LABEL } : null;

  const nplStatus = nplStatuses[superfundSite.id];
  if (!nplStatus) return null;
  return { ...superfundSite, status: LABELS_BY_NPL_STATUS.get(nplStatus) ?? UNKNOWN_STATUS_LABEL };
}

/**
 * Returns each NPL site and brownfield once. A place that is both is shown as the NPL site.
 * `nplStatuses` is null when the NPL layer is unavailable.
 */
export function selectSites(
  cleanups: readonly Cleanup[],
  nplStatuses: NplStatuses | null,
): ContaminatedSite[] {
  const sitesById = new Map<string, ContaminatedSite>();
  for (const cleanup of cleanups) {
    const site = toNplSite(cleanup, nplStatuses) ?? cleanup.brownfield;
    if (site && !sitesById.has(site.id)) sitesById.set(site.id, site);
  }
  return [...sitesById.values()];
}
