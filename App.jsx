import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useRef } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary, OfflineStrip, OverlayProvider } from './src/components';
import { DataProvider, useDevice, useOnline } from './src/data';
import RootNavigator from './src/navigation/RootNavigator';
import { useIncomingLinks } from './src/navigation/useIncomingLinks';
import { useThemeChoice } from './src/store';
import { fontAssets, ThemeProvider } from './src/theme';

/** The splash screen stays until the app, or its apology, takes this component's place. */
function Splash() {
  useEffect(() => () => SplashScreen.hide(), []);
  return null;
}

function Shell({ isLaunchHandledRef }) {
  const device = useDevice();
  const [themeChoice] = useThemeChoice();
  const isOnline = useOnline();
  useIncomingLinks(isLaunchHandledRef);

  useEffect(() => {
    device.setColorScheme(themeChoice);
  }, [device, themeChoice]);

  return (
    <ThemeProvider choice={themeChoice}>
      <OverlayProvider>
        <OfflineStrip isOnline={isOnline}>
          <RootNavigator />
        </OfflineStrip>
      </OverlayProvider>
    </ThemeProvider>
  );
}

/** Builds the app from `{ settings, backend, device, push, paymentSheet }`. */
export function createApp(services) {
  SplashScreen.preventAutoHideAsync();

  return function App() {
    const [hasFonts, fontError] = useFonts(fontAssets);
    // Per mount, because Android can start a new activity, with a new link, in the same runtime.
    const isLaunchHandledRef = useRef(false);
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ErrorBoundary>
              <DataProvider
                services={services}
                isHeld={!hasFonts && !fontError}
                fallback={<Splash />}
              >
                <Shell isLaunchHandledRef={isLaunchHandledRef} />
              </DataProvider>
            </ErrorBoundary>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
