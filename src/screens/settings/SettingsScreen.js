import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner} from '../../components/Banner';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {selectIsOnline} from '../../store/deviceSlice';
import {selectProfile} from '../../store/sessionSlice';
import {AboutSection} from './AboutSection';
import {AccountSection} from './AccountSection';
import {AccountSummary} from './AccountSummary';
import {NotificationSection} from './NotificationSection';
import {ProfileSection} from './ProfileSection';
import {SuspensionBanner} from './SuspensionBanner';

export function SettingsScreen() {
  const {t} = useTranslation();
  const profile = useSelector(selectProfile);
  const isOnline = useSelector(selectIsOnline);
  const canSave = isOnline && !profile.isSuspended;

  return (
    <Screen title={t('common.menu.settings')}>
      <ScrollContent>
        {!isOnline && (
          <Banner icon="cloud-off-outline" message={t('settings.offline')} />
        )}
        {profile.isSuspended && (
          <SuspensionBanner reason={profile.suspensionReason} />
        )}
        <AccountSummary displayName={profile.displayName} />
        <ProfileSection profile={profile} canSave={canSave} />
        <NotificationSection profile={profile} canSave={canSave} />
        <AccountSection />
        <AboutSection />
      </ScrollContent>
    </Screen>
  );
}
