import { useData } from '../../../data';

/** Returns a hook whose value, from `createValue`, is shared by all screens until sign-out. */
export function createUserScopedHook(createValue) {
  const valuesByUserData = new WeakMap();

  function getValue(userData) {
    if (!valuesByUserData.has(userData)) valuesByUserData.set(userData, createValue());
    return valuesByUserData.get(userData);
  }

  return function useUserScopedValue() {
    return getValue(useData());
  };
}
