import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { useRootNavigation } from '@/navigation/routes';

export function NoneNearbyState(props: Pick<EmptyStateProps, 'icon' | 'title'>) {
  const navigation = useRootNavigation();
  return (
    <EmptyState
      {...props}
      message="A larger town in the region may have one."
      action={{ label: 'Find a place', onPress: () => navigation.navigate('Search') }}
    />
  );
}
