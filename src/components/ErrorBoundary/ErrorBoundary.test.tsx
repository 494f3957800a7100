import {fireEvent, render, screen} from '@testing-library/react-native';
import {ErrorBoundary} from 'src/components/ErrorBoundary';
import {Text} from 'src/components/Text';

test('a scene that throws shows an error, and renders again on retry', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Scene() {
    if (isBroken) {
      throw new Error('render failed');
    }
    return <Text>Recovered</Text>;
  }
  render(
    <ErrorBoundary>
      <Scene />
    </ErrorBoundary>,
  );
  isBroken = false;
  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
