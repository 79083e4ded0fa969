import {useTranslation} from 'react-i18next';
import {Banner} from './Banner';

export function SlowBanner({onRetry, style}) {
  const {t} = useTranslation();
  return (
    <Banner
      tone="warning"
      icon="timer-sand"
      message={t('common.slow')}
      actionLabel={t('common.tryAgain')}
      onAction={onRetry}
      style={style}
    />
  );
}
