import { IconButton } from './IconButton';

export function CloseButton({ onPress }: { onPress: () => void }) {
  return (
    <IconButton
      icon="close"
      label="Close"
      variant="subtle"
      containerClassName="-mr-1.5"
      onPress={onPress}
    />
  );
}
