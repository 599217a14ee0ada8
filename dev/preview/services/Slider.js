import './Slider.css';

const DIRECTION_BY_KEY = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

/** The browser version of adapters/Slider.js, on a range input. */
export default function Slider({
  value,
  maximumValue,
  accessibilityStep,
  label,
  valueText,
  color,
  trackColor,
  onValueChange,
  onSlidingComplete,
  testID,
}) {
  function handleKeyDown(event) {
    if (event.key in DIRECTION_BY_KEY) {
      event.preventDefault();
      onSlidingComplete(
        value + DIRECTION_BY_KEY[event.key] * accessibilityStep,
      );
    }
  }

  return (
    <input
      type="range"
      dir="ltr"
      className="preview-slider"
      max={maximumValue}
      step="any"
      value={value}
      aria-label={label}
      aria-valuetext={valueText}
      data-testid={testID}
      onChange={(event) => onValueChange(event.target.valueAsNumber)}
      onPointerUp={(event) => onSlidingComplete(event.target.valueAsNumber)}
      onKeyDown={handleKeyDown}
      style={{
        '--color': color,
        '--track-color': trackColor,
        '--filled': `${(100 * value) / maximumValue}%`,
      }}
    />
  );
}
