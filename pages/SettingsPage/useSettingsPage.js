import {useCore, useStore} from '../../data/store/context';
import {getTranslation} from '../../logic/localization/localization';

export function useSettingsPage() {
  const {update} = useCore().settings;
  const settings = useStore((state) => state.settings);

  /** The props of a ToggleRow that edits the boolean setting `name`. */
  function getToggleProps(name) {
    return {
      testID: `settings.${name}`,
      title: getTranslation(`settings.${name}`),
      value: settings[name],
      onValueChange: (value) => update({[name]: value}),
    };
  }

  /** The props of a SegmentedControl that sets `name` to one of `values`. */
  function getChoiceProps(name, values) {
    return {
      testID: `settings.${name}`,
      label: getTranslation(`settings.${name}.label`),
      options: values.map((value) => ({
        value,
        label: getTranslation(`settings.${name}.${value}`),
      })),
      value: settings[name],
      onChange: (value) => update({[name]: value}),
    };
  }

  return {settings, update, getToggleProps, getChoiceProps};
}
