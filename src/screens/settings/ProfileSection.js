import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CountrySheet} from '../../components/CountrySheet';
import {LanguageSheet} from '../../components/LanguageSheet';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {useFormatters} from '../../hooks/useFormatters';
import {LANGUAGE_NAMES} from '../../i18n/languages';
import {useSaveProfile} from './useSaveProfile';

/** Without canSave, a new language applies to this phone only. */
export function ProfileSection({profile, canSave}) {
  const {t, i18n} = useTranslation();
  const {formatCountry} = useFormatters();
  const navigation = useNavigation();
  const saveProfile = useSaveProfile();
  const [visibleSheet, setVisibleSheet] = useState(null);
  const closeSheet = () => setVisibleSheet(null);

  return (
    <>
      <RowGroup title={t('settings.sections.profile')}>
        <ListRow
          icon="account-outline"
          title={t('common.displayName')}
          description={profile.displayName}
          isDisabled={!canSave}
          onPress={() => navigation.navigate('DisplayName')}
        />
        <ListRow
          icon="earth"
          title={t('common.country')}
          description={formatCountry(profile.countryCode)}
          isDisabled={!canSave}
          onPress={() => setVisibleSheet('country')}
        />
        <ListRow
          icon="translate"
          title={t('common.language')}
          description={LANGUAGE_NAMES[i18n.language]}
          onPress={() => setVisibleSheet('language')}
        />
      </RowGroup>
      <CountrySheet
        isVisible={visibleSheet === 'country'}
        onDismiss={closeSheet}
        value={profile.countryCode}
        onChange={countryCode => saveProfile({countryCode})}
      />
      <LanguageSheet
        isVisible={visibleSheet === 'language'}
        onDismiss={closeSheet}
        onChange={canSave ? language => saveProfile({language}) : undefined}
      />
    </>
  );
}
