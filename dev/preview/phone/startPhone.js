import './applyLayoutDirection';
import './phone.css';
import {createRoot} from 'react-dom/client';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {App} from '../../../src/App';
import {applyDeviceState} from '../../fakes/deviceState';
import {createBrowserServices} from '../fakes/createBrowserServices';
import {onPreviewSettingsChange, readPreviewSettings} from '../previewSettings';
import {createPhoneControls} from './createPhoneControls';
import {emulateBackButton} from './emulateBackButton';
import {emulateNativeText} from './emulateNativeText';
import {SystemOverlay} from './SystemOverlay';

export async function startPhone() {
  const {device, fontScale} = readPreviewSettings();
  // react-native-web has only the variant without options.
  AccessibilityInfo.announceForAccessibilityWithOptions =
    AccessibilityInfo.announceForAccessibility;
  emulateBackButton();
  emulateNativeText(fontScale);

  const services = await createBrowserServices();
  applyDeviceState(services, device);
  onPreviewSettingsChange(settings =>
    settings.fontScale === fontScale
      ? applyDeviceState(services, settings.device)
      : window.location.reload(),
  );
  window.phoneControls = createPhoneControls(services);

  // Text that is measured before its font has loaded gets the wrong size.
  await Promise.all([...document.fonts].map(font => font.load()));
  createRoot(document.getElementById('root')).render(
    <>
      <View dir={document.dir} style={styles.screen}>
        <App services={services} />
      </View>
      <SystemOverlay services={services} />
    </>,
  );
}

const styles = StyleSheet.create({
  screen: {height: '100%', overflow: 'clip'},
});
