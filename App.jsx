import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary, OfflineStrip, OverlayProvider } from './src/components';
import { DataProvider, useOnline } from './src/data';
import RootNavigator from './src/navigation/RootNavigator';
import { useThemeChoice } from './src/store';
import { fontAssets, ThemeProvider } from './src/theme';

/** The splash screen stays until the app, or its apology, takes this component's place. */
function Splash() {
  useEffect(() => () => SplashScreen.hide(), []);
  return null;
}

function Shell() {
  const [themeChoice] = useThemeChoice();
  const isOnline = useOnline();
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
                <Shell />
              </DataProvider>
            </ErrorBoundary>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
