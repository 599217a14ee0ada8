import {heIL} from '@mui/material/locale';
import {createTheme} from '@mui/material/styles';

import {lightColors as colors, radii} from '../../styles/tokens';

const serifHeading = {fontFamily: '"Frank Ruhl Libre", serif', fontWeight: 700};

export const theme = createTheme(
  {
    direction: 'rtl',
    palette: {
      primary: {main: colors.primary},
      secondary: {main: colors.primaryContainer},
      success: {main: colors.primary},
      info: {main: colors.primary},
      warning: {main: colors.accent},
      error: {main: colors.error},
      background: {default: colors.background, paper: colors.surface},
      text: {primary: colors.text, secondary: colors.textSecondary},
      divider: colors.border,
    },
    shape: {borderRadius: radii.control},
    sidebar: {width: 232, closedWidth: 56},
    typography: {
      fontFamily: 'Assistant, sans-serif',
      fontSize: 15,
      h4: {...serifHeading, fontSize: 32},
      h5: {...serifHeading, fontSize: 24},
      h6: {...serifHeading, fontSize: 21},
      button: {fontWeight: 700, textTransform: 'none'},
    },
    components: {
      MuiAppBar: {defaultProps: {elevation: 0}},
      MuiButton: {defaultProps: {disableElevation: true}},
      MuiCard: {
        styleOverrides: {
          root: {
            borderRadius: radii.card,
            boxShadow: `0 2px 8px ${colors.shadow}`,
          },
        },
      },
      // react-admin labels a row checkbox's wrapper; the label belongs on its input.
      MuiCheckbox: {
        defaultProps: {
          slotProps: {
            root: {'aria-label': null},
            input: (ownerState) => ({'aria-label': ownerState['aria-label']}),
          },
        },
      },
      MuiFormControl: {
        defaultProps: {
          variant: 'outlined',
          margin: 'dense',
          size: 'small',
          fullWidth: true,
        },
      },
      MuiTextField: {
        defaultProps: {
          variant: 'outlined',
          margin: 'dense',
          size: 'small',
          fullWidth: true,
        },
      },
      MuiAutocomplete: {defaultProps: {fullWidth: true}},
      MuiOutlinedInput: {
        styleOverrides: {root: {backgroundColor: colors.surface}},
      },
      MuiTableCell: {
        styleOverrides: {
          root: {borderColor: colors.border, height: 48},
          head: {fontWeight: 700, color: colors.textSecondary},
        },
      },
      RaLayout: {
        styleOverrides: {
          root: {
            '& .RaLayout-content': {padding: '8px 24px 32px 16px', minWidth: 0},
          },
        },
      },
      RaMenuItemLink: {
        styleOverrides: {
          root: {
            margin: '1px 8px',
            paddingInline: 8,
            minHeight: 40,
            borderRadius: radii.control,
            '&.RaMenuItemLink-active': {
              backgroundColor: colors.surfaceVariant,
              color: colors.primary,
              fontWeight: 700,
              '& .RaMenuItemLink-icon': {color: colors.primary},
            },
          },
        },
      },
      RaToolbar: {styleOverrides: {root: {backgroundColor: colors.surface}}},
    },
  },
  heIL,
);
