// Imported first, for its side effect: Paper and the app read I18nManager while they load.
import {I18nManager} from 'react-native';
import {readPreviewSettings} from '../previewSettings';

const {isRightToLeft} = readPreviewSettings();

document.dir = isRightToLeft ? 'rtl' : 'ltr';
I18nManager.isRTL = isRightToLeft;
I18nManager.getConstants = () => ({isRTL: isRightToLeft});
