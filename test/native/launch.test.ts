import { name as appName } from '../../app.json';
import {
  ANDROID_MAIN,
  listXcodeFiles,
  readAndroidApplication,
  readInfoPlist,
  readText,
} from './projectFiles';

const mainActivity = readText(
  `${ANDROID_MAIN}/java/app/crispbook/MainActivity.kt`,
);

test('both platforms start the component that index.js registers', () => {
  expect(mainActivity).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
  expect(readText('ios/Crispbook/SceneDelegate.swift')).toContain(
    `withModuleName: "${appName}"`,
  );
});

test('Android sets the fragment factory and splash before super.onCreate', () => {
  expect(mainActivity).toMatch(
    /RNScreensFragmentFactory\(\).*RNBootSplash\.init.*super\.onCreate/s,
  );
});

test('Android draws edge to edge', () => {
  expect(readText('android/gradle.properties')).toMatch(
    /^edgeToEdgeEnabled=true$/m,
  );
});

test('Android opts out of predictive back', () => {
  expect(readAndroidApplication()['android:enableOnBackInvokedCallback']).toBe(
    'false',
  );
});

test('iOS compiles the scene delegate that Info.plist names', () => {
  const { UISceneConfigurations } = readInfoPlist().UIApplicationSceneManifest;
  const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const className = scene.UISceneDelegateClassName.split('.').pop();

  expect(listXcodeFiles('Sources')).toContain(`${className}.swift`);
});

test('iOS shows one storyboard at launch and as the splash', () => {
  const storyboardName = readInfoPlist().UILaunchStoryboardName;

  expect(listXcodeFiles('Resources')).toContain(`${storyboardName}.storyboard`);
  expect(readText('ios/Crispbook/AppDelegate.swift')).toContain(
    `initWithStoryboard("${storyboardName}"`,
  );
});
