import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { useAreaData } from '@/hooks/useAreaData';
import { useMyLocation } from '@/hooks/useMyLocation';
import { useSettings } from '@/hooks/useSettings';
import { useRootNavigation } from '@/navigation/routes';

export function MapToolbar({ bottom }: { bottom: number }) {
  const navigation = useRootNavigation();
  const { area, isOutsideCoverage } = useAreaData();
  const { settings, changeSettings } = useSettings();
  const { showMyLocation, isLocating } = useMyLocation();
  const otherMapStyle = settings.mapStyle === 'street' ? 'satellite' : 'street';

  return (
    <View className="absolute right-4 mb-3 gap-2" style={{ bottom }}>
      {area && !isOutsideCoverage && (
        <IconButton
          icon="share-outline"
          label="Share"
          onPress={() => navigation.navigate('Share')}
        />
      )}
      <IconButton
        icon={settings.mapStyle === 'street' ? 'layers-outline' : 'layers'}
        label={`Show ${otherMapStyle} map`}
        onPress={() => changeSettings(() => ({ mapStyle: otherMapStyle }))}
      />
      <IconButton
        icon="locate-outline"
        label="My location"
        isBusy={isLocating}
        onPress={showMyLocation}
      />
    </View>
  );
}
