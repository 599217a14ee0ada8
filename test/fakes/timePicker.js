/** Pressing the button picks `TimePicker.nextTime`. */
export default function createFakeTimePicker() {
  function TimePicker({onChange, renderButton}) {
    return renderButton(() => onChange(TimePicker.nextTime));
  }
  TimePicker.nextTime = '12:00';
  return TimePicker;
}
