import './forceRightToLeft';
import './inertHiddenScreens';
import {createRoot} from 'react-dom/client';

import App from '../../App';
import {createCore} from '../../data/createCore';
import createServices from './createServices';

// FlashList renders every row of a detached screen in a browser.
const NAVIGATOR_OPTIONS = {detachInactiveScreens: false};

const services = createServices({apiUrl: `${window.location.origin}/api`});
const core = createCore(services);

window.keviutPreview = {core, services};

createRoot(document.getElementById('root')).render(
  <App core={core} navigatorOptions={NAVIGATOR_OPTIONS} />,
);
