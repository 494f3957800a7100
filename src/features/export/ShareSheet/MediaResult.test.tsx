import {screen} from '@testing-library/react-native';
import {pressControl} from 'test/jest/renderScene';
import {
  exportFormat,
  renderFlowSheet,
  renderNoteSheet,
} from 'test/jest/shareSheetDriver';

describe('a finished export', () => {
  test.each([
    ['Video', '/cache/One-two.mp4', 'video'],
    ['Image', '/cache/One-two.png', 'image'],
  ])('%s is saved to Photos', async (title, expectedPath, expectedType) => {
    const {photoLibrary} = await renderFlowSheet();
    const saveFile = jest.spyOn(photoLibrary, 'saveFile');
    await exportFormat(title);
    await pressControl('Save to Photos');
    expect(saveFile.mock.calls).toEqual([[expectedPath, expectedType]]);
    expect(screen.getByText('Saved to Photos')).toBeOnTheScreen();
  });

  test('is only shared if the permission was denied earlier', async () => {
    const {photoLibrary} = await renderFlowSheet();
    jest.spyOn(photoLibrary, 'isPermissionDenied').mockResolvedValue(true);
    await exportFormat('Image');
    expect(screen.queryByText('Save to Photos')).toBeNull();
    expect(screen.getByRole('button', {name: 'Share'})).toBeEnabled();
  });

  test('explains a permission that is denied at the prompt', async () => {
    const {photoLibrary} = await renderFlowSheet();
    jest.spyOn(photoLibrary, 'saveFile').mockResolvedValue('denied');
    await exportFormat('Image');
    await pressControl('Save to Photos');
    expect(
      screen.getByText(/isn't allowed to add to Photos/),
    ).toBeOnTheScreen();
  });

  test('saves no page twice when a failed save is repeated', async () => {
    const {photoLibrary} = await renderNoteSheet();
    const saveFile = jest
      .spyOn(photoLibrary, 'saveFile')
      .mockResolvedValueOnce('saved')
      .mockRejectedValueOnce(new Error('disk full'));
    await exportFormat('Plan sheet');
    await pressControl('Save to Photos');
    saveFile.mockClear();
    await pressControl('Save to Photos');
    expect(saveFile.mock.calls).toEqual([['/cache/Tuesday 2.png', 'image']]);
  });

  test('reports a system share sheet that fails to open', async () => {
    const {shareFiles} = await renderFlowSheet();
    shareFiles.mockRejectedValue(new Error('no activity'));
    await exportFormat('Image');
    await pressControl('Share');
    expect(screen.getByText(/^Couldn't open sharing/)).toBeOnTheScreen();
  });

  test('leads back to the formats', async () => {
    await renderFlowSheet();
    await exportFormat('Image');
    await pressControl('Other formats');
    expect(screen.getByRole('button', {name: /^Step sheet/})).toBeEnabled();
  });
});
