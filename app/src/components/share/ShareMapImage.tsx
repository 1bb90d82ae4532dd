import type { Area } from '@waft/core';
import { useState } from 'react';
import { Image, useWindowDimensions, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAreaData } from '@/hooks/useAreaData';
import type { ReportItem } from '@/utils/mapItem';
import { SnapshotMap } from './SnapshotMap';

const MAP_HEIGHT = 260;

interface ShareMapImageProps {
  area: Area;
  ownReports: ReportItem[];
  onLoad: () => void;
}

/** Replaces the live map with its snapshot, because view-shot cannot capture a map on Android. */
export function ShareMapImage({ area, ownReports, onLoad }: ShareMapImageProps) {
  const { facilities } = useAreaData();
  const { width } = useWindowDimensions();
  const [imageUri, setImageUri] = useState<string | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  function handleError() {
    setImageUri(null);
    setHasFailed(true);
  }

  if (imageUri) {
    return (
      <Image
        accessible
        role="img"
        aria-label="Map of the area"
        source={{ uri: imageUri }}
        fadeDuration={0}
        style={{ height: MAP_HEIGHT }}
        onLoad={onLoad}
        onError={handleError}
      />
    );
  }
  if (hasFailed) {
    return (
      <View className="justify-center bg-surface" style={{ minHeight: MAP_HEIGHT }}>
        <EmptyState
          icon="image-outline"
          title="The map didn’t load"
          message="Check your connection."
          action={{ label: 'Try again', onPress: () => setHasFailed(false) }}
        />
      </View>
    );
  }
  if (facilities.status === 'loading') {
    return (
      <Skeleton label="Loading the map">
        <View className="bg-border" style={{ height: MAP_HEIGHT }} />
      </Skeleton>
    );
  }
  return (
    <View pointerEvents="none" style={{ height: MAP_HEIGHT }}>
      <SnapshotMap
        area={area}
        size={{ width, height: MAP_HEIGHT }}
        facilities={facilities.status === 'ready' ? facilities.items : []}
        ownReports={ownReports}
        onSnapshot={setImageUri}
        onError={handleError}
      />
    </View>
  );
}
