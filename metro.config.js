const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The server's virtual environment holds thousands of files that Metro need not watch.
  resolver: {blockList: [/[/\\]\.venv[/\\]/]},
});
