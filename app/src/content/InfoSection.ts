import type { IconName } from '@/theme/fonts';

export interface InfoSection {
  icon: IconName;
  title: string;
  body: string;
  link?: { label: string; url: string };
}
