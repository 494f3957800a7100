import {createPhotoLibrary} from './createPhotoLibrary';

function setUpPhotoLibrary({status = 'undetermined', isGranted = true} = {}) {
  const nativeLibrary = {
    getPermissionStatus: jest.fn().mockResolvedValue(status),
    requestPermission: jest.fn().mockResolvedValue(isGranted),
    saveImage: jest.fn(),
    saveVideo: jest.fn(),
  };
  return {nativeLibrary, photoLibrary: createPhotoLibrary(nativeLibrary)};
}

describe('saveFile', () => {
  test.each([
    ['image', '/cache/play.png', 'saveImage'],
    ['video', '/cache/play.mp4', 'saveVideo'],
  ])('saves a file of type %s', async (mediaType, path, methodName) => {
    const {nativeLibrary, photoLibrary} = setUpPhotoLibrary();
    expect(await photoLibrary.saveFile(path, mediaType)).toBe('saved');
    expect(nativeLibrary[methodName]).toHaveBeenCalledWith(path);
  });

  test('saves nothing when the permission is refused', async () => {
    const {nativeLibrary, photoLibrary} = setUpPhotoLibrary({isGranted: false});
    expect(await photoLibrary.saveFile('/cache/play.png', 'image')).toBe(
      'denied',
    );
    expect(nativeLibrary.saveImage).not.toHaveBeenCalled();
  });

  test('rejects when the write fails', async () => {
    const {nativeLibrary, photoLibrary} = setUpPhotoLibrary();
    nativeLibrary.saveImage.mockRejectedValue(new Error('disk full'));
    await expect(
      photoLibrary.saveFile('/cache/play.png', 'image'),
    ).rejects.toThrow('disk full');
  });
});

describe('isPermissionDenied', () => {
  test.each([
    ['granted', false],
    ['undetermined', false],
    ['denied', true],
  ])('maps the status %s to %s', async (status, expected) => {
    const {photoLibrary} = setUpPhotoLibrary({status});
    expect(await photoLibrary.isPermissionDenied()).toBe(expected);
  });

  test('is true after a refusal that the status does not show', async () => {
    const {photoLibrary} = setUpPhotoLibrary({isGranted: false});
    await photoLibrary.saveFile('/cache/play.png', 'image');
    expect(await photoLibrary.isPermissionDenied()).toBe(true);
  });

  test('is false once a refused permission is granted in Settings', async () => {
    const {nativeLibrary, photoLibrary} = setUpPhotoLibrary({isGranted: false});
    await photoLibrary.saveFile('/cache/play.png', 'image');
    nativeLibrary.getPermissionStatus.mockResolvedValue('granted');
    expect(await photoLibrary.isPermissionDenied()).toBe(false);
  });
});
