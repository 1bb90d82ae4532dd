import type { InfoSection } from './InfoSection';

/** First launch shows each `summary`; Settings shows each `body`. */
export const DISCLAIMERS: (InfoSection & { summary: string })[] = [
  {
    icon: 'people-outline',
    title: 'Reports are unverified',
    summary: 'Anyone can share what they smell.',
    body: 'Anyone can share a report, and nobody checks it before it appears. Locations are approximate. An area with no reports can still have smells.',
  },
  {
    icon: 'business-outline',
    title: 'Nearby doesn’t mean responsible',
    summary: 'No facility is shown to be the cause.',
    body: 'Facilities come from public records and appear because of the kind of work they do. None is shown to be the cause of a smell, and the records can be incomplete or out of date. Superfund sites and brownfields are not odor indicators.',
  },
  {
    icon: 'shield-outline',
    title: 'Context only',
    summary: 'This is not testing or a safety verdict.',
    body: 'Waft does not test the air or tell you whether it is safe. Air quality readings do not measure odor, and the wind where you stand can differ from the wind at the nearest station.',
  },
];
