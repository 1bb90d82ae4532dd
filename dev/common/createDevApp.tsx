import type { ComponentType } from 'react';
import { createApp } from '@/App';
import type { AppDependencies } from '@/dependencies/AppDependencies';
import { SampleDataLabel } from './SampleDataLabel';

/** Returns the app, labelled unless `npm run dev:live` serves it. */
export function createDevApp(dependencies: AppDependencies): ComponentType {
  const App = createApp(dependencies);
  if (process.env.EXPO_PUBLIC_LIVE_SOURCES === 'true') return App;

  return function DevApp() {
    return (
      <>
        <App />
        <SampleDataLabel />
      </>
    );
  };
}
