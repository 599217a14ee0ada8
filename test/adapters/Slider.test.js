import {fireEvent, render, screen} from '@testing-library/react-native';
import {I18nManager} from 'react-native';

import Slider from '../../adapters/Slider';

function renderSlider() {
  const onSlidingComplete = jest.fn();
  render(
    <Slider
      value={100}
      maximumValue={600}
      accessibilityStep={15}
      label="המיקום בשיעור"
      onSlidingComplete={onSlidingComplete}
    />,
  );
  return {onSlidingComplete, nativeView: screen.UNSAFE_getByType('RNCSlider')};
}

afterEach(() => jest.restoreAllMocks());

test.each([true, false])(
  'P7: with isRTL %s, a tap 25%% from the left edge selects 150 of 600',
  (isRTL) => {
    jest.replaceProperty(I18nManager, 'isRTL', isRTL);
    const {nativeView, onSlidingComplete} = renderSlider();
    const {inverted, tapToSeek, maximumValue} = nativeView.props;
    // The native track starts at the layout's start edge; `inverted` mirrors it.
    const fraction = isRTL === inverted ? 0.25 : 0.75;

    fireEvent(nativeView, 'RNCSliderSlidingComplete', {
      nativeEvent: {value: fraction * maximumValue},
    });

    expect(tapToSeek).toBe(true);
    expect(onSlidingComplete).toHaveBeenCalledWith(150);
  },
);

test.each([
  ['increment', 115],
  ['decrement', 85],
])('a screen reader’s %s moves it to %d', (actionName, expected) => {
  const {onSlidingComplete} = renderSlider();

  fireEvent(screen.getByLabelText('המיקום בשיעור'), 'accessibilityAction', {
    nativeEvent: {actionName},
  });

  expect(onSlidingComplete).toHaveBeenCalledWith(expected);
});

test('it has the role that both screen readers can adjust', () => {
  renderSlider();

  const {props} = screen.getByLabelText('המיקום בשיעור');

  // `role` would take precedence over `accessibilityRole`.
  expect([props.role, props.accessibilityRole]).toEqual([
    undefined,
    'adjustable',
  ]);
});

test('every whole second can be selected', () => {
  expect(renderSlider().nativeView.props.step).toBe(1);
});
