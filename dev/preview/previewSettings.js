// The control panel and the phone are separate documents that share these through localStorage.
import {DEFAULT_DEVICE_STATE} from '../fakes/deviceState';

export const PREVIEW_SETTINGS_KEY = 'preview:settings';

const DEFAULT_SETTINGS = {
  device: DEFAULT_DEVICE_STATE,
  fontScale: 1,
  isRightToLeft: false,
};

export function readPreviewSettings() {
  const stored = JSON.parse(window.localStorage.getItem(PREVIEW_SETTINGS_KEY));
  return {...DEFAULT_SETTINGS, ...stored};
}

export function updatePreviewSettings(changes) {
  const settings = {...readPreviewSettings(), ...changes};
  window.localStorage.setItem(PREVIEW_SETTINGS_KEY, JSON.stringify(settings));
  return settings;
}

/** Reports the changes that another document makes. */
export function onPreviewSettingsChange(listener) {
  window.addEventListener('storage', event => {
    if (event.key === PREVIEW_SETTINGS_KEY) {
      listener(readPreviewSettings());
    }
  });
}
