import { QueryClientProvider } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { AppDependencies } from '@/dependencies/AppDependencies';
import { RuntimeContext } from '@/hooks/useRuntime';
import { loadRuntime, type Runtime } from '@/services/loadRuntime';
import { startRuntime } from '@/services/startRuntime';
import { FONTS } from '@/theme/fonts';

/** Renders nothing, behind the splash screen, until device storage and the fonts have loaded. */
export function RuntimeProvider({
  dependencies,
  children,
}: PropsWithChildren<{ dependencies: AppDependencies }>) {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    Promise.all([loadRuntime(dependencies), loadFonts(FONTS)]).then(
      ([loadedRuntime]) => setRuntime(loadedRuntime),
      showBoundary,
    );
  }, [dependencies, showBoundary]);

  useEffect(() => (runtime ? startRuntime(runtime) : undefined), [runtime]);

  if (!runtime) return null;
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}
