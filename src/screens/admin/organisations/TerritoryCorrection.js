import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SubmitButton} from '../../../components/SubmitButton';
import {TerritoryMap} from '../../../components/TerritoryMap';
import {TerritoryPicker} from '../../../components/TerritoryPicker';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useSnackbar} from '../../../hooks/useSnackbar';
import {useCorrectTerritoryMutation} from '../../../store/adminApi';

export function TerritoryCorrection({organisation}) {
  const {t} = useTranslation();
  const showSnackbar = useSnackbar();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  // After a failed save, the picker reopens on the framed box.
  const [unsavedBBox, setUnsavedBBox] = useState(null);
  const [correctTerritory] = useCorrectTerritoryMutation();

  const action = useAsyncAction(async territoryBBox => {
    setUnsavedBBox(territoryBBox);
    await correctTerritory({orgId: organisation.id, territoryBBox}).unwrap();
    setUnsavedBBox(null);
    showSnackbar(t('admin.audit.actions.territoryCorrected'));
  });

  return (
    <>
      <TerritoryMap territoryBBox={organisation.territoryBBox} />
      <SubmitButton
        action={action}
        variant="neutral"
        icon="vector-square-edit"
        label={t('admin.organisations.correctTerritory')}
        onPress={() => setIsPickerVisible(true)}
      />
      <TerritoryPicker
        isVisible={isPickerVisible}
        onDismiss={() => setIsPickerVisible(false)}
        value={unsavedBBox ?? organisation.territoryBBox}
        onChange={action.run}
      />
    </>
  );
}
