import type { InfoSection } from './InfoSection';

export const PRIVACY_NOTICE: InfoSection[] = [
  {
    icon: 'finger-print-outline',
    title: 'No account, one random ID',
    body: 'Waft never asks for your name, email or phone number. Your phone gets a random ID, and your reports, their approximate locations and your flags are linked to it. The ID isn’t shown, but it is sent to other phones with each report so that people can hide a contributor. That means your reports can be linked to one another.',
  },
  {
    icon: 'people-outline',
    title: 'What everyone can see',
    body: 'A report’s smell type, strength, pleasantness, emojis, time and location, plus when it was sent and how many flags it has. Your phone rounds the location to about 300 m first. Waft’s server never receives your exact position.',
  },
  {
    icon: 'phone-portrait-outline',
    title: 'What stays on this phone',
    body: 'Private notes, hidden contributors, your list of recent searches and your settings. Waft never uploads them.',
  },
  {
    icon: 'swap-horizontal-outline',
    title: 'What is sent, and to whom',
    body: 'Waft’s server runs on Google Firebase. It receives your reports, flags, search text, the rounded center of each area you view, and the rounded location of a report you start, to look up its town and wind. Street addresses you type go on to the US Census Bureau, and coarse locations to EPA, the National Weather Service and AirNow, all without your ID. Google Maps draws the map, so it learns which areas you view. Google sees your IP address with each request.',
  },
  {
    icon: 'time-outline',
    title: 'How long it is kept',
    body: 'A report is on the map for 7 days. The server deletes it and its flags after 30 days; a report you remove leaves the map at once and is deleted on the same schedule. Address matches are cached for about 7 days without your ID.',
  },
  {
    icon: 'refresh-outline',
    title: 'Deleting everything',
    body: 'Reset token in Settings deletes your reports from the server and this phone right away, and gives you a new ID. The server keeps a record that the old ID existed and is retired, and your flags on reports that are already hidden, until those reports are deleted.',
  },
];
