import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {Tabs} from '../../components/Tabs';
import {colors} from '../../theme';
import {UnverifiedTab} from './application/UnverifiedTab';
import {BinActions} from './bins/BinActions';
import {BinsTab} from './bins/BinsTab';
import {IncidentActions} from './incidents/IncidentActions';
import {IncidentsTab} from './incidents/IncidentsTab';
import {TerritoryTab} from './territory/TerritoryTab';
import {WorkListTab} from './WorkListTab';

const TABS = {
  reports: {Content: WorkListTab},
  bins: {Content: BinsTab, Actions: BinActions},
  incidents: {Content: IncidentsTab, Actions: IncidentActions},
  territory: {Content: TerritoryTab},
};

function HeaderActions({isVerified}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      {isVerified && (
        <View
          accessible
          role="img"
          aria-label={t('organisation.statuses.verified')}>
          <Icon name="check-decagram" color={colors.primary} />
        </View>
      )}
      <IconButton
        icon="account-multiple-outline"
        label={t('organisation.members.title')}
        onPress={() => navigation.navigate('OrganisationMembers')}
      />
    </>
  );
}

export function OrganisationTabs({organisation}) {
  const {t} = useTranslation();
  const {name, verified} = organisation;
  const [tabName, setTabName] = useState(verified ? 'reports' : 'territory');
  const {Content, Actions} = TABS[tabName];

  return (
    <Screen
      title={name}
      headerEnd={<HeaderActions isVerified={verified} />}
      footer={Actions && <Actions isDisabled={!verified} />}>
      <Tabs
        options={Object.keys(TABS).map(value => ({
          value,
          label: t(`organisation.tabs.${value}`),
        }))}
        value={tabName}
        onChange={setTabName}
      />
      {verified ? (
        <Content organisation={organisation} />
      ) : (
        <UnverifiedTab
          organisation={organisation}
          isApplicationVisible={tabName === 'territory'}
          onShowApplication={() => setTabName('territory')}
        />
      )}
    </Screen>
  );
}
