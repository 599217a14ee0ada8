/** Token names and button variants for content on an ordinary card. */
export const SURFACE_COLORS = {
  text: 'text',
  secondary: 'textSecondary',
  icon: 'primary',
  divider: 'border',
  filledVariant: 'filled',
  tonalVariant: 'tonal',
};

/** The same for the featured card. */
export const FEATURED_COLORS = {
  text: 'onPrimaryContainer',
  secondary: 'onPrimaryContainerSecondary',
  icon: 'onPrimaryContainer',
  divider: 'primaryContainerVariant',
  filledVariant: 'inverse',
  tonalVariant: 'inverseTonal',
};
