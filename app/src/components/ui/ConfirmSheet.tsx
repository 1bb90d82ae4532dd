import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { OverlaySheet } from './OverlaySheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isConfirmDisabled?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isConfirmDisabled,
  isBusy,
  onConfirm,
  onCancel,
  children,
}: PropsWithChildren<ConfirmSheetProps>) {
  return (
    <OverlaySheet title={title} onClose={onCancel}>
      <View className="gap-1.5">
        <Text role="heading" size="xl" weight="bold">
          {title}
        </Text>
        <Text color="secondary">{message}</Text>
      </View>
      {children}
      <View className="gap-2 pt-1">
        <Button
          variant="danger"
          label={confirmLabel}
          isDisabled={isConfirmDisabled}
          isBusy={isBusy}
          onPress={onConfirm}
        />
        <Button variant="outline" label={cancelLabel} onPress={onCancel} />
      </View>
    </OverlaySheet>
  );
}
