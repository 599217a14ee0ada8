import {useRef} from 'react';

const INPUT_STYLE = {
  position: 'absolute',
  insetInlineEnd: 16,
  opacity: 0,
  pointerEvents: 'none',
};

/** The button opens the browser's own picker, which needs an input to anchor to. */
export default function TimePicker({value, onChange, renderButton}) {
  const inputRef = useRef(null);

  return (
    <>
      {renderButton(() => inputRef.current.showPicker())}
      <input
        ref={inputRef}
        aria-hidden
        tabIndex={-1}
        type="time"
        value={value}
        onChange={({target}) => target.value && onChange(target.value)}
        style={INPUT_STYLE}
      />
    </>
  );
}
