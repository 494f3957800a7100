import {fireEvent, screen} from '@testing-library/react-native';
import {createCustomFormation} from 'src/domain/presets/customFormations';
import {getPresetFormation} from 'src/domain/presets/formations';
import {buildFlow} from 'test/builders';
import {createFakeServices} from 'test/fakes/createFakeServices';
import {pressControl, renderScene} from 'test/jest/renderScene';
import {FormationsScene} from '.';

const WIDE_BOX = createCustomFormation(
  'Wide box',
  getPresetFormation('2-2').positions,
);
const FLOW = buildFlow();

async function renderFormations(
  flowId?: string,
  services = createFakeServices(),
) {
  await renderScene('Formations', FormationsScene, {
    params: flowId ? {flowId} : undefined,
    services,
    library: {formations: [WIDE_BOX], flows: [FLOW]},
  });
  return services.repositories.formations;
}

async function savePositions(name: string) {
  await pressControl('Save these positions');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressControl('Save');
}

describe('loading', () => {
  test('a spinner shows while the formations load', async () => {
    const services = createFakeServices();
    jest
      .spyOn(services.repositories.formations, 'list')
      .mockReturnValue(new Promise(() => {}));
    await renderFormations(undefined, services);
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('a failed list loads on retry', async () => {
    const services = createFakeServices();
    jest
      .spyOn(services.repositories.formations, 'list')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await renderFormations(undefined, services);
    await pressControl('Try again');
    expect(screen.getByText('Wide box')).toBeOnTheScreen();
  });

  test('a failed flow loads on retry', async () => {
    const services = createFakeServices();
    jest
      .spyOn(services.repositories.flows, 'findByIds')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await renderFormations(FLOW.id, services);
    await pressControl('Try again');
    expect(screen.getByText('Save these positions')).toBeOnTheScreen();
  });

  test('the empty state says how to save a formation', async () => {
    await renderScene('Formations', FormationsScene);
    expect(
      screen.getByText(/drag your players into position/),
    ).toBeOnTheScreen();
  });

  test('a missing flow is reported', async () => {
    await renderFormations('deleted');
    expect(
      screen.getByText('This flow has no positions to save.'),
    ).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('is not offered without a flow', async () => {
    await renderFormations();
    expect(screen.queryByText('Save these positions')).toBeNull();
  });

  test("stores the flow's positions under the name", async () => {
    const repository = await renderFormations(FLOW.id);
    await savePositions('High pivot');
    expect(await repository.list()).toMatchObject([
      WIDE_BOX,
      {
        name: 'High pivot',
        builtIn: false,
        positions: getPresetFormation('3-1').positions,
      },
    ]);
  });

  test('is not offered a second time', async () => {
    await renderFormations(FLOW.id);
    await savePositions('High pivot');
    expect(screen.getByText('High pivot')).toBeOnTheScreen();
    expect(screen.queryByText('Save these positions')).toBeNull();
  });

  test('refuses a name that differs from a saved one only in case', async () => {
    await renderFormations(FLOW.id);
    await savePositions('WIDE BOX');
    expect(screen.getByText(/already have a formation/)).toBeOnTheScreen();
  });

  test('keeps the name when the write fails', async () => {
    const repository = await renderFormations(FLOW.id);
    jest.spyOn(repository, 'save').mockRejectedValue(new Error('disk full'));
    await savePositions('High pivot');
    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('High pivot');
  });
});

describe('deleting', () => {
  test('removes the formation on confirmation', async () => {
    await renderFormations();
    await pressControl('Delete Wide box');
    await pressControl('Delete');
    expect(screen.getByText('No saved formations')).toBeOnTheScreen();
  });

  test('keeps the formation on cancellation', async () => {
    const repository = await renderFormations();
    await pressControl('Delete Wide box');
    await pressControl('Cancel');
    expect(await repository.list()).toEqual([WIDE_BOX]);
  });

  test('reports a failed write', async () => {
    const repository = await renderFormations();
    jest.spyOn(repository, 'delete').mockRejectedValue(new Error('disk full'));
    await pressControl('Delete Wide box');
    await pressControl('Delete');
    expect(screen.getByText(/Couldn't delete/)).toBeOnTheScreen();
  });
});
