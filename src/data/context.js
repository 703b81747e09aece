import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);
export const SessionContext = createContext(null);
export const UserDataContext = createContext(null);

/** What the entry point handed in: settings, backend, device, push and paymentSheet. */
export const useServices = () => useContext(ServicesContext);
export const useDevice = () => useServices().device;
export const useSession = () => useContext(SessionContext);

/** The signed-in person's `uid`, `write`, `enqueue` and `uploadImage`; null when signed out. */
export const useData = () => useContext(UserDataContext);
export const useUid = () => useData()?.uid ?? null;
