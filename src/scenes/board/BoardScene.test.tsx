import {fireEvent, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {buildFlow, buildParalela} from 'test/builders';
import {createFakeServices} from 'test/fakes/createFakeServices';
import {fireCourtDrag, fireCourtTap, renderBoard} from 'test/jest/boardDriver';
import {pressControl} from 'test/jest/renderScene';

describe('loading', () => {
  test('a spinner shows while the flow loads', async () => {
    const services = createFakeServices();
    jest
      .spyOn(services.repositories.flows, 'findByIds')
      .mockReturnValue(new Promise(() => {}));
    await renderBoard(buildFlow(), services);
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('a failed load opens the flow on retry', async () => {
    const services = createFakeServices();
    jest
      .spyOn(services.repositories.flows, 'findByIds')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await renderBoard(buildFlow(), services);
    await pressControl('Try again');
    expect(screen.getByText('Test play')).toBeOnTheScreen();
  });
});

describe('entering actions', () => {
  test('tapping the holder and then a teammate adds one pass', async () => {
    const {getFlow} = await renderBoard(buildFlow());
    await fireCourtTap([10, 19]);
    await fireCourtTap([17.5, 15]);
    expect(getFlow().actions).toMatchObject([
      {type: 'pass', actorId: 'red-0', targetId: 'red-2', receive: 'stop'},
    ]);
  });

  test('tracing from the holder adds a dribble', async () => {
    const {getFlow} = await renderBoard(buildFlow());
    await fireCourtDrag([
      [10, 19],
      [14, 19],
    ]);
    expect(getFlow().actions).toMatchObject([
      {type: 'dribble', actorId: 'red-0'},
    ]);
  });

  test('a cancelled trace adds nothing', async () => {
    const {getFlow} = await renderBoard(buildFlow());
    await fireCourtDrag(
      [
        [2.5, 15],
        [3, 8],
      ],
      State.CANCELLED,
    );
    expect(getFlow().actions).toEqual([]);
  });

  test('tapping the opposing goalkeeper shoots', async () => {
    const {getFlow} = await renderBoard(buildFlow());
    await fireCourtTap([10, 2.1]);
    expect(getFlow().actions).toMatchObject([{type: 'shot'}]);
  });

  test('a pass after the shot is rejected with its reason', async () => {
    await renderBoard(buildParalela());
    await fireCourtTap([2.5, 15]);
    expect(screen.getByText('Nobody has the ball here')).toBeOnTheScreen();
  });

  test('a Shoot button shoots while the goal is out of view', async () => {
    const {getFlow} = await renderBoard(buildFlow({viewRange: 'center'}));
    await pressControl('Shoot');
    expect(getFlow().actions).toMatchObject([{type: 'shot'}]);
  });
});

describe('renaming', () => {
  async function submitTitle(title) {
    await pressControl('Test play');
    fireEvent.changeText(screen.getByLabelText('Title'), title);
    await pressControl('Save');
  }

  test('a title of 60 emoji is accepted', async () => {
    const {getFlow} = await renderBoard(buildFlow());
    await submitTitle('🥅'.repeat(60));
    expect(getFlow().title).toBe('🥅'.repeat(60));
  });

  test('a blank title shows an error beside the field', async () => {
    await renderBoard(buildFlow());
    await submitTitle('  ');
    expect(screen.getByText("This can't be empty")).toBeOnTheScreen();
  });
});
