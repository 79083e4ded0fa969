import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {Screen} from '../../../components/Screen';
import {ScrollContent} from '../../../components/ScrollContent';
import {StepIntro} from '../../../components/StepIntro';
import {colors} from '../../../theme';
import {JoinSheet} from './JoinSheet';

const FEATURES = {
  reports: {icon: 'clipboard-list-outline', color: colors.secondary},
  bins: {icon: 'trash-can-outline', color: colors.primary},
  incidents: {icon: 'alert-outline', color: colors.warning},
  territory: {icon: 'chart-bar', color: colors.rankFirst},
};

/** What a user who belongs to no organisation sees. */
export function OrganisationIntro() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isJoinVisible, setIsJoinVisible] = useState(false);

  return (
    <Screen
      title={t('common.menu.organisation')}
      footer={
        <>
          <Button
            label={t('organisation.application.title')}
            onPress={() => navigation.navigate('OrganisationApplication')}
          />
          <Button
            variant="secondary"
            label={t('organisation.join.title')}
            onPress={() => setIsJoinVisible(true)}
          />
        </>
      }>
      <ScrollContent>
        <StepIntro
          title={t('organisation.intro.title')}
          description={t('organisation.intro.message')}
        />
        <RowGroup>
          {Object.entries(FEATURES).map(([name, appearance]) => (
            <ListRow
              key={name}
              start={<IconTile {...appearance} size={48} />}
              title={t(`organisation.tabs.${name}`)}
              description={t(`organisation.intro.features.${name}`)}
            />
          ))}
        </RowGroup>
      </ScrollContent>
      <JoinSheet
        isVisible={isJoinVisible}
        onDismiss={() => setIsJoinVisible(false)}
      />
    </Screen>
  );
}
