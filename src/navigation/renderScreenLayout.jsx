import { useValueAfterPaint } from '../components';
import AccessGate from './AccessGate';
import { routes } from './routes';

const ACCESS_BY_ROUTE = Object.fromEntries(routes.map((route) => [route.name, route.access]));

/** Mounts `children` in the second frame, so that the tab bar or the transition responds first. */
function DeferredScreen({ children }) {
  const isMounted = useValueAfterPaint(true, false);
  return isMounted ? children : null;
}

/** The `screenLayout` of every navigator. */
export function renderScreenLayout({ route, children }) {
  const access = ACCESS_BY_ROUTE[route.name];
  if (access === 'person') return <DeferredScreen>{children}</DeferredScreen>;
  if (access !== 'member' && access !== 'staff') return children;
  return (
    <DeferredScreen>
      <AccessGate needsStaff={access === 'staff'}>{children}</AccessGate>
    </DeferredScreen>
  );
}
