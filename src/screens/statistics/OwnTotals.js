import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {StatTiles} from '../../components/StatTiles';
import {selectProfile} from '../../store/sessionSlice';
import {colors} from '../../theme';

export function OwnTotals() {
  const {t} = useTranslation();
  const profile = useSelector(selectProfile);

  return (
    <>
      <StatTiles
        registeredCount={profile.registeredCount}
        cleanedCount={profile.cleanedCount}
        uncleanedCount={profile.uncleanedCount}
      />
      <AppText variant="caption" color={colors.textMuted} isCentered>
        {t('statistics.totalsNote')}
      </AppText>
    </>
  );
}
