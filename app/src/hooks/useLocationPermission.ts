import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useRuntime } from './useRuntime';

const QUERY_KEY = ['locationPermission'];

export function useLocationPermission() {
  const { location } = useRuntime().dependencies;
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => location.getPermission(),
    networkMode: 'always',
  });

  /** Shows the system prompt, unless the system has already decided. */
  async function requestPermission() {
    queryClient.setQueryData(QUERY_KEY, await location.requestPermission());
  }

  return { isGranted: permission?.status === 'granted', requestPermission };
}
