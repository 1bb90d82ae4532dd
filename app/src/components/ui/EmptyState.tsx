import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/theme/fonts';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  /** An icon name, or an illustration. */
  icon: IconName | ReactElement;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <View className="items-center gap-3 px-4 py-4">
      {typeof icon === 'string' ? (
        <View className="h-14 w-14 items-center justify-center rounded-full bg-inset">
          <Icon name={icon} size={26} color="secondary" />
        </View>
      ) : (
        icon
      )}
      <View className="max-w-full gap-1">
        <Text role="heading" size="lg" weight="semibold" className="text-center">
          {title}
        </Text>
        <Text size="sm" color="secondary" className="text-center">
          {message}
        </Text>
      </View>
      {action && <Button variant="outline" {...action} />}
    </View>
  );
}
