const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// With the template's 512 MB of metaspace, Gradle can run out in a release build and die.
const JVM_ARGS = '-Xmx3072m -XX:MaxMetaspaceSize=2048m';

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(mod.modResults, 'org.gradle.jvmargs', JVM_ARGS);
    return mod;
  });
