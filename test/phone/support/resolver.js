const resolve = require('react-native-worklets/jest/resolver');

const toSource = (manifest) => ({ ...manifest, main: manifest['react-native'] });

// Like Metro, takes Gesture Handler's source: only there do its callbacks become worklets.
module.exports = (request, options) =>
  request.startsWith('react-native-gesture-handler')
    ? resolve(request, { ...options, packageFilter: toSource })
    : resolve(request, options);
