import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import type { LayerState } from '@/utils/layerState';

interface LayerPlaceholderProps {
  title: string;
  layer: Pick<LayerState<unknown>, 'status' | 'retry'>;
}

/** The loading, offline and failed states of a layer that has no data. */
export function LayerPlaceholder({ title, layer }: LayerPlaceholderProps) {
  if (layer.status === 'loading')
    return <SkeletonRows label={`Loading ${title.toLowerCase()}`} rowCount={3} />;
  if (layer.status === 'offline') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="You’re offline"
        message={`${title} will load when you reconnect.`}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={`${title} unavailable`}
      message="This couldn’t be loaded just now."
      action={{ label: 'Try again', onPress: layer.retry }}
    />
  );
}
