import type { Coordinates } from '@waft/core';
import { View } from 'react-native';
import { Pill } from '@/components/ui/Pill';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SITE_TYPE_CONTENT } from '@/content/mapLabels';
import type { SiteItem } from '@/utils/mapItem';
import { RecordSheet } from './RecordSheet';

export function SiteSheet({ site, origin }: { site: SiteItem; origin: Coordinates }) {
  return (
    <RecordSheet
      record={site}
      origin={origin}
      disclaimer={`${SITE_TYPE_CONTENT[site.type].description} This listing is not an odor indicator.`}
    >
      <View className="items-start gap-2 pt-1">
        <SectionTitle title="Status" />
        <Pill label={site.status} />
      </View>
    </RecordSheet>
  );
}
