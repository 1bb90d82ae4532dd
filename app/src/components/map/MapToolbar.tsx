import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { useAreaData } from '@/hooks/useAreaData';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useMyLocation } from '@/hooks/useMyLocation';
import { useSettings } from '@/hooks/useSettings';
import { useRootNavigation } from '@/navigation/routes';
import { mergeClasses } from '@/utils/mergeClasses';

export function MapToolbar({ bottom }: { bottom: number }) {
  const navigation = useRootNavigation();
  const { area, isOutsideCoverage } = useAreaData();
  const { settings, changeSettings } = useSettings();
  const { showMyLocation, isLocating } = useMyLocation();
  const isShortWindow = useIsShortWindow();
  const otherMapStyle = settings.mapStyle === 'street' ? 'satellite' : 'street';

  return (
    <View
      className={mergeClasses('absolute right-4 mb-3 gap-2', isShortWindow && 'flex-row')}
      style={{ bottom }}
    >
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
