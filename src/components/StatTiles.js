import {useTranslation} from 'react-i18next';
import {colors} from '../theme';
import {CountTiles} from './CountTiles';

export function StatTiles({registeredCount, cleanedCount, uncleanedCount}) {
  const {t} = useTranslation();
  const tiles = [
    {
      label: t('common.registered'),
      count: registeredCount,
      color: colors.secondary,
    },
    {label: t('common.cleaned'), count: cleanedCount, color: colors.primary},
    {
      label: t('common.uncleaned'),
      count: uncleanedCount,
      color: colors.warning,
    },
  ];

  return <CountTiles tiles={tiles} />;
}
