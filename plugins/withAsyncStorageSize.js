const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Android caps AsyncStorage at 6 MB, too little for a mirror of thousands of contacts. */
module.exports = function withAsyncStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (gradle) => ({
    ...gradle,
    modResults: [
      ...gradle.modResults.filter(({ key }) => key !== KEY),
      { type: 'property', key: KEY, value: String(megabytes) },
    ],
  }));
};
