const { withGradleProperties } = require('expo/config-plugins');

// react-native-pdf brings a second copy of the C++ runtime, and Gradle must be told to keep one.
module.exports = config =>
  withGradleProperties(config, gradle => {
    const key = 'android.packagingOptions.pickFirsts';
    gradle.modResults = [
      ...gradle.modResults.filter(line => line.key !== key),
      { type: 'property', key, value: '**/libc++_shared.so' },
    ];
    return gradle;
  });
