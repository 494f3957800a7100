import {fireEvent, screen} from '@testing-library/react-native';
import {Button} from 'src/components/Button';
import {Screen} from 'src/components/Screen';
import {buildFlow} from 'test/builders';
import {createFakeServices} from 'test/fakes/createFakeServices';
import {pressControl, renderScene} from 'test/jest/renderScene';
import {UpgradeSheet} from './UpgradeSheet';
import {useFlowCreation} from './useFlowCreation';

const SHEET_TITLE = 'Your playbook is full';

async function renderCreation(
  ownFlowCount: number,
  services = createFakeServices(),
) {
  const onResult = jest.fn();
  function CreationScene() {
    const creation = useFlowCreation();
    return (
      <Screen>
        <Button
          label="Create"
          onPress={() => creation.requestFlow(buildFlow()).then(onResult)}
        />
        <Button
          label="Check"
          onPress={() => creation.requireFreeSlot().then(onResult)}
        />
        <UpgradeSheet {...creation.upgradeSheet} />
      </Screen>
    );
  }
  await renderScene('Home', CreationScene, {
    services,
    library: {flows: Array.from({length: ownFlowCount}, () => buildFlow())},
  });
  return {
    onResult,
    services,
    countFlows: () => services.repositories.flows.countOwn([]),
  };
}

describe.each([
  ['requestFlow', 'Create'],
  ['requireFreeSlot', 'Check'],
])('%s', (_, buttonLabel) => {
  test('resolves to true below the cap', async () => {
    const {onResult} = await renderCreation(9);
    await pressControl(buttonLabel);
    expect(onResult).toHaveBeenCalledWith(true);
  });

  test('resolves to false at the cap', async () => {
    const {onResult} = await renderCreation(10);
    await pressControl(buttonLabel);
    expect(onResult).toHaveBeenCalledWith(false);
  });

  test('opens the upgrade sheet at the cap', async () => {
    await renderCreation(10);
    await pressControl(buttonLabel);
    expect(screen.getByText(SHEET_TITLE)).toBeOnTheScreen();
  });

  test('does not count received flows', async () => {
    const {onResult, services} = await renderCreation(9);
    await services.repositories.flows.save(buildFlow({received: true}));
    await pressControl(buttonLabel);
    expect(onResult).toHaveBeenCalledWith(true);
  });

  test('reports a failed count instead of offering an upgrade', async () => {
    const {services} = await renderCreation(0);
    jest
      .spyOn(services.repositories.flows, 'countOwn')
      .mockRejectedValue(new Error('disk I/O error'));
    await pressControl(buttonLabel);
    expect(screen.getByText(/Please try again/)).toBeOnTheScreen();
    expect(screen.queryByText(SHEET_TITLE)).toBeNull();
  });
});

test('no flow is added at the cap', async () => {
  const {countFlows} = await renderCreation(10);
  await pressControl('Create');
  expect(await countFlows()).toBe(10);
});

test('a double tap adds one flow', async () => {
  const {countFlows} = await renderCreation(0);
  fireEvent.press(screen.getByText('Create'));
  await pressControl('Create');
  expect(await countFlows()).toBe(1);
});

describe('the upgrade sheet', () => {
  test('closes after unlimited flows is bought', async () => {
    await renderCreation(10);
    await pressControl('Create');
    await pressControl('Unlock for $5.99');
    expect(screen.queryByText(SHEET_TITLE)).toBeNull();
  });

  test('stays open after only the ads are removed', async () => {
    await renderCreation(10);
    await pressControl('Create');
    await pressControl('Remove ads for $1.99');
    expect(screen.getByText(SHEET_TITLE)).toBeOnTheScreen();
  });

  test('stays open to report a failed flag write', async () => {
    const {services} = await renderCreation(10);
    jest
      .spyOn(services.preferenceStorage, 'save')
      .mockRejectedValue(new Error('disk full'));
    await pressControl('Create');
    await pressControl('Unlock for $5.99');
    expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen();
  });
});
