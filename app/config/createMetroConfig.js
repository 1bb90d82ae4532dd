const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

function createMetroConfig(projectDirectory) {
  return withNativeWind(getDefaultConfig(projectDirectory), {
    input: path.join(projectDirectory, 'global.css'),
    // Tailwind's spacing scale is a 4 pt grid only at 16. NativeWind's default is 14.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
