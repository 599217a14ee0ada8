import {Chip} from '@mui/material';

import {lightColors as colors} from '../../../styles/tokens';

const TONE_STYLES = {
  positive: {bgcolor: colors.surfaceVariant, color: colors.primary},
  warning: {bgcolor: colors.accentContainer, color: colors.accent},
  error: {bgcolor: colors.error, color: colors.onError},
  neutral: {bgcolor: colors.background, color: colors.textSecondary},
};

export default function StatusChip({label, tone}) {
  return (
    <Chip
      size="small"
      label={label}
      sx={{fontWeight: 700, ...TONE_STYLES[tone]}}
    />
  );
}
