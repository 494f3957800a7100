import {checkAndroidModules} from './checkAndroidModules';
import {checkIosModules} from './checkIosModules';
import {removeFile, replaceText} from './editProjectFiles';
import {generateSpecs} from './generateSpecs';
import {readProjectFiles} from './projectFiles';

const files = readProjectFiles();
const specs = generateSpecs('.cache/check-native/test-codegen');

describe('checkAndroidModules', () => {
  const directory = 'android/app/src/main/java/app/paralela/board';
  const modulePath = `${directory}/videoencoder/VideoEncoderModule.kt`;

  test('accepts the project', () => {
    expect(checkAndroidModules(files, specs)).toEqual([]);
  });

  test('reports a wrong parameter type', () => {
    const brokenFiles = replaceText(
      files,
      modulePath,
      'releaseImage(imageIndex: Double',
      'releaseImage(imageIndex: Int',
    );
    expect(checkAndroidModules(brokenFiles, specs)).toEqual([
      `${modulePath}: does not implement releaseImage(imageIndex: Double, promise: Promise)`,
      `${modulePath}: the spec does not declare releaseImage(imageIndex: Int, promise: Promise)`,
    ]);
  });

  test('reports swapped parameters of the same type', () => {
    const brokenFiles = replaceText(
      files,
      modulePath,
      /(width: Double),\s+(height: Double)/,
      '$2, $1',
    );
    expect(checkAndroidModules(brokenFiles, specs)).toContainEqual(
      expect.stringContaining('does not implement startVideo('),
    );
  });

  test('reports a spec without a Kotlin class', () => {
    expect(checkAndroidModules(removeFile(files, modulePath), specs)).toEqual([
      'no Kotlin class extends NativeVideoEncoderSpec',
    ]);
  });

  test('reports an unregistered module', () => {
    const packagePath = `${directory}/ParalelaPackage.kt`;
    const brokenFiles = replaceText(
      files,
      packagePath,
      /NativeBillingSpec\.NAME.*/,
      '',
    );
    expect(checkAndroidModules(brokenFiles, specs)).toEqual([
      `${packagePath}: does not register NativeBilling`,
    ]);
  });
});

describe('checkIosModules', () => {
  const modulePath = 'ios/Paralela/VideoEncoder/VideoEncoderModule.mm';
  const swiftPath = 'ios/Paralela/VideoEncoder/VideoEncoder.swift';

  test('accepts the project', () => {
    expect(checkIosModules(files, specs)).toEqual([]);
  });

  test.each([
    ['Objective-C label', modulePath, 'pngBase64:(', 'png:('],
    [
      'Objective-C type',
      modulePath,
      'addImage:(double)',
      'addImage:(NSInteger)',
    ],
    ['Swift label', swiftPath, 'pngBase64: String', 'png pngBase64: String'],
    ['Swift type', swiftPath, 'pngBase64: String', 'pngBase64: Data'],
    [
      'Swift attribute',
      swiftPath,
      '@objc public func addImage',
      'public func addImage',
    ],
  ])('reports a wrong %s', (_description, path, text, replacement) => {
    const brokenFiles = replaceText(files, path, text, replacement);
    expect(checkIosModules(brokenFiles, specs)).toContain(
      `${path}: does not implement addImage:(double) pngBase64:(NSString *) resolve:(RCTPromiseResolveBlock) reject:(RCTPromiseRejectBlock)`,
    );
  });

  test('reports a spec without an Objective-C++ module', () => {
    expect(checkIosModules(removeFile(files, modulePath), specs)).toEqual([
      'codegenConfig.ios.modulesProvider.NativeVideoEncoder does not name a .mm file',
    ]);
  });

  test('reports a module without a Swift class', () => {
    expect(checkIosModules(removeFile(files, swiftPath), specs)).toEqual([
      `${modulePath}: does not forward to a Swift class`,
    ]);
  });
});
