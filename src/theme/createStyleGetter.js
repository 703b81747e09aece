import { StyleSheet } from 'react-native';

/**
 * Memoizes `buildStyle` by its arguments, which must be primitives with few distinct values.
 * A style that keeps its identity is processed once, and skipped when props are compared.
 */
export function createStyleGetter(buildStyle) {
  const stylesByKey = new Map();
  return function getStyle(...args) {
    const key = args.join(' ');
    if (!stylesByKey.has(key)) {
      stylesByKey.set(key, StyleSheet.create({ style: buildStyle(...args) }).style);
    }
    return stylesByKey.get(key);
  };
}
