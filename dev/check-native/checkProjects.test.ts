import {checkAndroidProject} from './checkAndroidProject';
import {checkIosResources} from './checkIosResources';
import {checkVersions} from './checkVersions';
import {checkXcodeProject} from './checkXcodeProject';
import {removeFile, replaceText} from './editProjectFiles';
import {XCODE_PROJECT_PATH, readProjectFiles} from './projectFiles';

const files = readProjectFiles();

test.each([
  checkXcodeProject,
  checkIosResources,
  checkAndroidProject,
  checkVersions,
])('%p accepts the project', runCheck => {
  expect(runCheck(files)).toEqual([]);
});

describe('checkXcodeProject', () => {
  test('reports a reference to a deleted file', () => {
    const path = 'ios/Paralela/ja.lproj/InfoPlist.strings';
    expect(checkXcodeProject(removeFile(files, path))).toEqual([
      `${path}: is in the Xcode project but does not exist`,
    ]);
  });

  test('reports an unregistered source file', () => {
    expect(checkXcodeProject({...files, 'ios/Paralela/New.swift': ''})).toEqual(
      [
        "ios/Paralela/New.swift: is not in the Xcode project's PBXSourcesBuildPhase",
      ],
    );
  });

  test('reports a resource that is in a group but in no build phase', () => {
    const brokenFiles = replaceText(
      files,
      XCODE_PROJECT_PATH,
      /\w+ \/\* PrivacyInfo.xcprivacy in Resources \*\/,/,
      '',
    );
    expect(checkXcodeProject(brokenFiles)).toEqual([
      "ios/Paralela/PrivacyInfo.xcprivacy: is not in the Xcode project's PBXResourcesBuildPhase",
    ]);
  });
});

describe('checkIosResources', () => {
  test('reports a font that Info.plist does not list', () => {
    expect(
      checkIosResources({...files, 'src/assets/fonts/New.ttf': ''}),
    ).toEqual(['ios/Paralela/Info.plist: UIAppFonts does not list New.ttf']);
  });

  test('reports a deleted font', () => {
    expect(
      checkIosResources(removeFile(files, 'src/assets/fonts/Nunito-Bold.ttf')),
    ).toEqual(['ios/Paralela/Info.plist: Nunito-Bold.ttf does not exist']);
  });

  test('reports a deleted icon', () => {
    const directory = 'ios/Paralela/Images.xcassets/AppIcon.appiconset';
    expect(
      checkIosResources(removeFile(files, `${directory}/AppIcon.png`)),
    ).toEqual([`${directory}/Contents.json: AppIcon.png does not exist`]);
  });
});

describe('checkAndroidProject', () => {
  const directory = 'android/app/src/main';

  test.each([
    ['res/xml/locales_config.xml', '@xml/locales_config'],
    ['res/values/strings.xml', '@string/app_name'],
    ['java/app/paralela/board/MainActivity.kt', 'class MainActivity'],
  ])('reports the deletion of %s', (path, reference) => {
    expect(
      checkAndroidProject(removeFile(files, `${directory}/${path}`)),
    ).toEqual([
      `${directory}/AndroidManifest.xml: ${reference} does not exist`,
    ]);
  });

  test('reports a package name that differs from the directory', () => {
    const path = `${directory}/java/app/paralela/board/New.kt`;
    expect(
      checkAndroidProject({...files, [path]: 'package com.other\n'}),
    ).toEqual([`${path}: does not declare package app.paralela.board`]);
  });
});

describe('checkVersions', () => {
  test.each([
    [XCODE_PROJECT_PATH, /MARKETING_VERSION = .+;/, 'MARKETING_VERSION = 0.9;'],
    ['android/app/build.gradle', /versionName .+/, 'versionName "0.9"'],
  ])('reports a stale version in %s', (path, pattern, replacement) => {
    expect(
      checkVersions(replaceText(files, path, pattern, replacement)),
    ).toEqual([expect.stringContaining(`${path}: version 0.9 differs`)]);
  });
});
