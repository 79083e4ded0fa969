import {useTranslation} from 'react-i18next';
import {translateError} from '../i18n/translateError';
import {Banner} from './Banner';
import {SlowBanner} from './SlowBanner';

/** Shows the slow or failed state of a useAsyncAction, and nothing otherwise. */
export function ActionBanner({action, style}) {
  const {t} = useTranslation();

  if (action.isSlow) {
    return <SlowBanner onRetry={action.retry} style={style} />;
  }
  return (
    action.error && (
      <Banner
        tone="error"
        message={translateError(t, action.error)}
        style={style}
      />
    )
  );
}
