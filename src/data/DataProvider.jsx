import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { ServicesContext, SessionContext, UserDataContext } from './context';
import { createSession } from './createSession';

/** Shows `fallback` while the saved session opens, and for as long as it `isHeld`. */
export default function DataProvider({ services, isHeld, fallback, children }) {
  const [session] = useState(() => createSession(services));
  const { isReady, data, failure } = useSyncExternalStore(session.subscribe, session.getState);
  useEffect(() => session.start(), [session]);

  if (failure) throw failure;
  if (!isReady || isHeld) return fallback;
  return (
    <ServicesContext value={services}>
      <StoreProvider store={session.store}>
        <QueryClientProvider client={session.cache}>
          <SessionContext value={session}>
            <UserDataContext key={data?.uid} value={data}>
              {children}
            </UserDataContext>
          </SessionContext>
        </QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
