import { IconButton } from '@/components/ui/IconButton';
import { useRootNavigation } from '@/navigation/routes';

export function BackButton({ isFloating = false }: { isFloating?: boolean }) {
  const navigation = useRootNavigation();
  return (
    <IconButton
      icon="chevron-back"
      label="Back"
      variant={isFloating ? 'floating' : 'plain'}
      containerClassName={isFloating ? undefined : '-ml-3'}
      onPress={() => navigation.goBack()}
    />
  );
}
