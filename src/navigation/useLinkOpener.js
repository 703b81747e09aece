import { linkIn } from '@lapel/functions/shared/links';
import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { toast } from '../components';
import { useServices } from '../data';
import { usePendingLink } from '../store';
import { matchLink } from './matchLink';
import { routes } from './routes';

function show(navigation, { route, params }) {
  const current = navigation.getCurrentRoute();
  if (route.tab) {
    navigation.navigate('Tabs', { screen: route.name, params }, { pop: true });
  } else if (current?.name !== route.name || !shallowEqual({ ...current.params }, params)) {
    navigation.dispatch(StackActions.push(route.name, params));
  }
}

/** Opens the waiting link. One that needs an account goes on waiting through sign-in. */
export function useLinkOpener({ isSignedIn, isWaiting, switchOrg }) {
  const navigation = useContext(NavigationContainerRefContext);
  const { publicUrl } = useServices().settings;
  const [url, markHandled] = usePendingLink();

  useEffect(() => {
    if (!url || isWaiting) return;
    const link = linkIn(url, publicUrl);
    const match = link && matchLink(link, routes);
    const isSignInStep = match?.route.access === 'signedOut';
    if (!isSignedIn && !isSignInStep) return;

    markHandled();
    if (!match) {
      toast.error("That link doesn't lead anywhere in Lapel.");
    } else if (isSignedIn !== isSignInStep && match.route.access !== 'setup') {
      switchOrg?.(match.params.orgId);
      show(navigation, match);
    }
  }, [isSignedIn, isWaiting, markHandled, navigation, publicUrl, switchOrg, url]);
}
