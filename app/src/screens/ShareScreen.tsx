import { useMutation } from '@tanstack/react-query';
import { useMemo, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { BottomBar } from '@/components/layout/BottomBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ShareDetails } from '@/components/share/ShareDetails';
import { ShareMapImage } from '@/components/share/ShareMapImage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CloseButton } from '@/components/ui/CloseButton';
import { Notice } from '@/components/ui/Notice';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useAreaData } from '@/hooks/useAreaData';
import { useRuntime } from '@/hooks/useRuntime';
import { useRootNavigation } from '@/navigation/routes';
import { isOwnReport } from '@/utils/mapItem';

export function ShareScreen() {
  const navigation = useRootNavigation();
  const { sharing } = useRuntime().dependencies;
  const { area, reports, facilities, wind, airQuality } = useAreaData();
  const imageViewRef = useRef<View>(null);
  const [isMapLoaded, setIsMapLoaded] = useState(false);
  const ownReports = useMemo(() => reports.items.filter(isOwnReport), [reports.items]);
  const shareMutation = useMutation({ mutationFn: () => sharing.shareViewImage(imageViewRef) });
  const areLayersLoading = [facilities, wind, airQuality].some(
    ({ status }) => status === 'loading',
  );

  return (
    <Screen>
      <ScreenHeader title="Share" trailing={<CloseButton onPress={() => navigation.goBack()} />} />
      <ScrollView contentContainerClassName="gap-3 px-4 pb-4">
        {area && (
          <Card className="overflow-hidden p-0">
            <View ref={imageViewRef} testID="share-image" collapsable={false} className="bg-card">
              <ShareMapImage
                area={area}
                ownReports={ownReports}
                onLoad={() => setIsMapLoaded(true)}
              />
              <View className="gap-4 px-3 py-4">
                {areLayersLoading ? (
                  <SkeletonRows label="Loading the area" />
                ) : (
                  <ShareDetails area={area} ownReports={ownReports} />
                )}
              </View>
            </View>
          </Card>
        )}
        <Notice
          icon="lock-closed-outline"
          message="The image leaves out your street address, your notes and other people’s reports."
        />
      </ScrollView>
      <BottomBar>
        {shareMutation.isError && (
          <Notice tone="error" message="Couldn’t share the image. Try again." />
        )}
        <Button
          icon="share-outline"
          label="Share image"
          isDisabled={!isMapLoaded || areLayersLoading}
          isBusy={shareMutation.isPending}
          onPress={shareMutation.mutate}
        />
      </BottomBar>
    </Screen>
  );
}
