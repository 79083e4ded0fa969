import {useNavigation} from '@react-navigation/native';
import {MAX_SPONSOR_COUNT} from '@tidypin/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionBanner} from '../../../components/ActionBanner';
import {ActionSheet} from '../../../components/ActionSheet';
import {Icon} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {SponsorLogo} from '../../../components/SponsorLogo';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useConfirm} from '../../../hooks/useConfirm';
import {useSnackbar} from '../../../hooks/useSnackbar';
import {useDeleteSponsorMutation} from '../../../store/adminApi';
import {colors} from '../../../theme';

export function SponsorList({competition}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const [selectedSponsor, setSelectedSponsor] = useState(null);
  const [deleteSponsor] = useDeleteSponsorMutation();
  const {id: competitionId, sponsors} = competition;

  const deletion = useAsyncAction(async sponsorId => {
    await deleteSponsor({sponsorId}).unwrap();
    showSnackbar(t('admin.audit.actions.sponsorDeleted'));
  });

  async function confirmDeletion({id, name}) {
    const isConfirmed = await confirm({
      icon: 'delete-outline',
      title: t('admin.deleteTitle', {name}),
      message: t('admin.sponsors.deleteHelp'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletion.run(id);
    }
  }

  function openForm(sponsor) {
    navigation.navigate('SponsorForm', {competitionId, sponsor});
  }

  return (
    <>
      <RowGroup title={t('admin.sponsors.title')}>
        {sponsors.map(sponsor => (
          <ListRow
            key={sponsor.id}
            start={<SponsorLogo uri={sponsor.logoUrl} />}
            title={sponsor.name}
            end={<Icon name="dots-vertical" color={colors.textMuted} />}
            isDisabled={deletion.isPending}
            onPress={() => setSelectedSponsor(sponsor)}
          />
        ))}
        {sponsors.length < MAX_SPONSOR_COUNT && (
          <ListRow
            start={<IconTile icon="plus" />}
            title={t('admin.sponsors.new')}
            titleColor={colors.primary}
            end={false}
            onPress={openForm}
          />
        )}
      </RowGroup>
      <ActionBanner action={deletion} />
      <ActionSheet
        isVisible={selectedSponsor !== null}
        title={selectedSponsor?.name}
        onDismiss={() => setSelectedSponsor(null)}
        actions={[
          {
            label: t('common.edit'),
            icon: 'pencil-outline',
            onPress: () => openForm(selectedSponsor),
          },
          {
            label: t('common.delete'),
            icon: 'delete-outline',
            isDestructive: true,
            onPress: () => confirmDeletion(selectedSponsor),
          },
        ]}
      />
    </>
  );
}
