import './fonts.css';

import createCache from '@emotion/cache';
import {CacheProvider} from '@emotion/react';
import rtlPlugin from '@mui/stylis-plugin-rtl';
import {createRoot} from 'react-dom/client';
import {prefixer} from 'stylis';

import Console from './Console';

const styleCache = createCache({
  key: 'rtl',
  stylisPlugins: [prefixer, rtlPlugin],
});

createRoot(document.getElementById('root')).render(
  <CacheProvider value={styleCache}>
    <Console />
  </CacheProvider>,
);
