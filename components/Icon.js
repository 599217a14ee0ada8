import {createIconSet} from '@react-native-vector-icons/common';

import glyphs from '../assets/glyphs.json';
import {useTheme} from './theme';

// The font comes from the material-design-icons package, whose own component
// would bundle the names of all 7,448 icons.
const MaterialDesignIcons = createIconSet(glyphs, {
  postScriptName: 'MaterialDesignIcons',
  fontFileName: 'MaterialDesignIcons.ttf',
});

/**
 * A decorative Material Design icon. `color` is a token name. Write each `name`
 * as a string literal, and run `npm run generate:glyphs` after adding one.
 */
export default function Icon({name, size = 24, color = 'text', style}) {
  const {colors} = useTheme();

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
