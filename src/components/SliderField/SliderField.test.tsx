import Slider from '@react-native-community/slider';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {SliderField} from 'src/components/SliderField';

function renderField() {
  const onCommit = jest.fn();
  render(
    <SliderField
      label="Speed"
      value={1}
      range={{min: 0.5, max: 1.5}}
      step={0.1}
      formatValue={String}
      onCommit={onCommit}
    />,
  );
  return onCommit;
}

test('a drag commits once, on release, rounded to the step', () => {
  const onCommit = renderField();
  fireEvent(screen.UNSAFE_getByType(Slider), 'valueChange', 0.8);
  fireEvent(screen.UNSAFE_getByType(Slider), 'slidingComplete', 0.699999988);
  expect(onCommit.mock.calls).toEqual([[0.7]]);
});

test('a screen reader adjusts by one step', () => {
  const onCommit = renderField();
  fireEvent(screen.getByLabelText('Speed'), 'accessibilityAction', {
    nativeEvent: {actionName: 'increment'},
  });
  expect(onCommit).toHaveBeenCalledWith(1.1);
});
