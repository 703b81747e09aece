import AsyncStorage from '@react-native-async-storage/async-storage';

export const storage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  multiGet: async (keys) => (keys.length > 0 ? AsyncStorage.multiGet(keys) : []),
  // AsyncStorage treats an empty list as a mistake.
  async multiSet(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  async multiRemove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
