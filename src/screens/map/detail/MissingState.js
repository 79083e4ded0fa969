import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {colors} from '../../../theme';

/** Stands in for a report, a bin or an incident that does not exist. */
export function MissingState({title, message}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="map-marker-off-outline"
      color={colors.textMuted}
      title={title}
      message={message}
      actionLabel={t('map.seeMap')}
      onAction={() => navigation.popTo('Main', {screen: 'AroundMe'})}
    />
  );
}
