// Import this module before the renderer.
import {installRenderRecorder} from '../support/installRenderRecorder';

installRenderRecorder();

export const {recordRenders} = global;
