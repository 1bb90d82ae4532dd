import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useStore } from 'zustand';
import type { MapSurfaceProps } from '@/dependencies/MapComponents';
import { useRuntime } from '@/hooks/useRuntime';
import { useTheme } from '@/hooks/useTheme';

/** The injected map, in the user's map style and color scheme. */
export function ThemedMapSurface(props: Omit<MapSurfaceProps, 'mapStyle' | 'colorScheme'>) {
  const { stores, dependencies } = useRuntime();
  const { Surface } = dependencies.map;
  const { colorScheme } = useTheme();
  const mapStyle = useStore(stores.settings, (state) => state.mapStyle);
  // An interactive map runs under the status bar, and satellite imagery is dark in both themes.
  const needsLightStatusBar = useIsFocused() && props.isInteractive && mapStyle === 'satellite';
  return (
    <>
      {needsLightStatusBar && <StatusBar style="light" />}
      <Surface mapStyle={mapStyle} colorScheme={colorScheme} {...props} />
    </>
  );
}
