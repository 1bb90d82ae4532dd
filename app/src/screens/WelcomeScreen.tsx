import { useMutation } from '@tanstack/react-query';
import { ScrollView, View } from 'react-native';
import { BottomBar } from '@/components/layout/BottomBar';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { WelcomeIllustration } from '@/components/welcome/WelcomeIllustration';
import { DISCLAIMERS } from '@/content/disclaimers';
import { EMERGENCY_MESSAGE } from '@/content/messages';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useLocationPermission } from '@/hooks/useLocationPermission';
import { useSettings } from '@/hooks/useSettings';

export function WelcomeScreen() {
  const { changeSettings } = useSettings();
  const { requestPermission } = useLocationPermission();
  const isShortWindow = useIsShortWindow();
  const permissionMutation = useMutation({
    mutationFn: requestPermission,
    // The map works without location, so every outcome continues.
    onSettled: () => changeSettings(() => ({ hasAcceptedDisclaimers: true })),
  });

  return (
    <View className="flex-1 bg-background">
      <ScrollView bounces={false} contentContainerClassName="grow">
        <WelcomeIllustration />
        <View className={isShortWindow ? 'px-4' : 'px-6 pb-4'}>
          <Text size="sm" weight="bold" color="link" className="uppercase tracking-[1.5px]">
            Waft
          </Text>
          <Text role="heading" size="2xl" weight="bold" className="py-1">
            What’s that smell?
          </Text>
          {!isShortWindow && (
            <Text color="secondary" className="pb-3">
              See what’s nearby, which way the wind blows and what neighbors notice.
            </Text>
          )}
          {DISCLAIMERS.map(({ icon, title, summary }) => (
            <Row key={title} leading={<IconTile icon={icon} />} title={title} subtitle={summary} />
          ))}
        </View>
      </ScrollView>
      <BottomBar>
        <Text size="sm" color="secondary" className="text-center">
          {EMERGENCY_MESSAGE}
        </Text>
        <Button
          label="Continue"
          isBusy={permissionMutation.isPending}
          onPress={permissionMutation.mutate}
        />
      </BottomBar>
    </View>
  );
}
