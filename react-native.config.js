module.exports = {
  // Makes `npm run ios` install CocoaPods and the pods when they are missing or outdated.
  project: {ios: {automaticPodsInstallation: true}},
};
