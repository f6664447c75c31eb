const { withAppDelegate } = require('expo/config-plugins');

// React Native starts only when a scene connects. For a fetch that comes before that, expo-task-manager waits for
// JavaScript that never runs, and iOS ends an app that does not answer and gives it fewer runs afterwards.
const ANSWER_FETCH = `  public override func application(
    _ application: UIApplication,
    performFetchWithCompletionHandler completionHandler: @escaping (UIBackgroundFetchResult) -> Void
  ) {
    if window == nil {
      completionHandler(.noData)
    } else {
      super.application(application, performFetchWithCompletionHandler: completionHandler)
    }
  }

`;

const FIRST_METHOD = /^ {2}public override func application\(/m;

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!FIRST_METHOD.test(contents))
      throw new Error('AppDelegate has no place for answering a background fetch.');
    if (!contents.includes(ANSWER_FETCH))
      mod.modResults.contents = contents.replace(FIRST_METHOD, (method) => ANSWER_FETCH + method);
    return mod;
  });
