/** Token names by button variant. The `inverse` ones sit on `primaryContainer`. */
export const BUTTON_VARIANTS = {
  filled: {background: 'primary', foreground: 'onPrimary'},
  tonal: {background: 'surfaceVariant', foreground: 'primary'},
  text: {foreground: 'primary'},
  plain: {foreground: 'text'},
  accent: {background: 'accentContainer', foreground: 'accent'},
  danger: {background: 'error', foreground: 'onError'},
  dangerText: {foreground: 'error'},
  inverse: {background: 'onPrimaryContainer', foreground: 'primaryContainer'},
  inverseTonal: {
    background: 'primaryContainerVariant',
    foreground: 'onPrimaryContainer',
  },
};
