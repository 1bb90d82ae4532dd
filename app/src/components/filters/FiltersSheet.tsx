import { FACILITY_CATEGORIES, RADIUS_MILES_OPTIONS } from '@waft/core';
import { View } from 'react-native';
import { BottomBar } from '@/components/layout/BottomBar';
import { PinIcon } from '@/components/pins/PinIcon';
import { Button } from '@/components/ui/Button';
import { CloseButton } from '@/components/ui/CloseButton';
import { OverlaySheet } from '@/components/ui/OverlaySheet';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useAreaData } from '@/hooks/useAreaData';
import { useChangeRadius } from '@/hooks/useChangeRadius';
import { useSettings } from '@/hooks/useSettings';
import { useRootNavigation } from '@/navigation/routes';
import { DEFAULT_FILTERS } from '@/stores/settings.store';
import { formatCount } from '@/utils/formatNumber';
import { CategoryGrid } from './CategoryGrid';

const RADIUS_OPTIONS = RADIUS_MILES_OPTIONS.map((value) => ({ value, label: `${value} miles` }));

export function FiltersSheet({ onClose }: { onClose: () => void }) {
  const navigation = useRootNavigation();
  const { settings, changeSettings } = useSettings();
  const changeRadius = useChangeRadius();
  const { facilities } = useAreaData();
  const hasAllCategories = settings.categories.length === FACILITY_CATEGORIES.length;
  const facilityCount = facilities.status === 'ready' ? facilities.items.length : 0;

  function resetFilters() {
    const { radiusMiles, ...layerFilters } = DEFAULT_FILTERS;
    changeSettings(() => layerFilters);
    changeRadius(radiusMiles);
  }

  const footer = (
    <BottomBar>
      <Button
        label={
          facilityCount > 0
            ? `Show ${formatCount(facilityCount, 'facility', 'facilities')}`
            : 'Done'
        }
        onPress={onClose}
      />
    </BottomBar>
  );

  return (
    <OverlaySheet title="Filters" footer={footer} onClose={onClose}>
      <View className="flex-row items-center gap-3">
        <Text role="heading" size="xl" weight="bold" className="flex-1">
          Filters
        </Text>
        <TextButton label="Reset" onPress={resetFilters} />
        <CloseButton onPress={onClose} />
      </View>
      <View className="gap-2">
        <SectionTitle title="Radius" />
        <SegmentedControl
          options={RADIUS_OPTIONS}
          selectedValue={settings.radiusMiles}
          onSelect={changeRadius}
        />
      </View>
      <View>
        <SwitchRow
          leading={<PinIcon kind="unpleasant" size={32} />}
          title="Smell reports"
          isOn={settings.showReports}
          onToggle={() => changeSettings(({ showReports }) => ({ showReports: !showReports }))}
        />
        <SwitchRow
          leading={<PinIcon kind="superfund" size={32} />}
          title="Contaminated sites"
          subtitle="Not an odor indicator"
          isOn={settings.showSites}
          onToggle={() => changeSettings(({ showSites }) => ({ showSites: !showSites }))}
        />
        <View className="flex-row items-center justify-between">
          <SectionTitle title="Facilities" />
          <TextButton
            label={hasAllCategories ? 'Clear all' : 'Select all'}
            onPress={() =>
              changeSettings(() => ({
                categories: hasAllCategories ? [] : DEFAULT_FILTERS.categories,
              }))
            }
          />
        </View>
        <CategoryGrid />
        <TextButton
          icon="map-outline"
          label="Map key"
          onPress={() => navigation.navigate('MapKey')}
        />
      </View>
    </OverlaySheet>
  );
}
