import type { FallbackProps } from 'react-error-boundary';
import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';

export function ErrorScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen className="justify-center">
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Your saved reports and notes are still on this phone."
        action={{ label: 'Try again', onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
