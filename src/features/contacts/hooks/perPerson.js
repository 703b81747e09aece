import { useData } from '../../../data';

/** Makes a hook whose value is shared by every screen and dropped when the person signs out. */
export function perPerson(create) {
  const values = new WeakMap();
  const valueFor = (data) => values.get(data) ?? values.set(data, create()).get(data);
  return function usePerPerson() {
    return valueFor(useData());
  };
}
