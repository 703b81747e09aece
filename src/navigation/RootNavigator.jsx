import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useUid } from '../data';
import { useTheme } from '../theme';
import RouteStack from './RouteStack';
import { signedOutRoutes } from './routeGroups';
import SignedInNavigator from './SignedInNavigator';
import { useLinkOpener } from './useLinkOpener';
import { useNavigationTheme } from './useNavigationTheme';

const DOCUMENT_TITLE = { enabled: false };

function SignedOutNavigator() {
  useLinkOpener({ isSignedIn: false });
  return <RouteStack routes={signedOutRoutes} />;
}

export default function RootNavigator() {
  const uid = useUid();
  const { isDark } = useTheme();

  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={DOCUMENT_TITLE}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {uid ? <SignedInNavigator /> : <SignedOutNavigator />}
    </NavigationContainer>
  );
}
