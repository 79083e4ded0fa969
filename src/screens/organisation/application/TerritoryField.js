import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {SelectField} from '../../../components/SelectField';
import {TerritoryMap} from '../../../components/TerritoryMap';
import {TerritoryPicker} from '../../../components/TerritoryPicker';
import {selectLastPosition} from '../../../store/deviceSlice';
import {selectProfile} from '../../../store/sessionSlice';
import {getRegionAround} from '../../../utils/coordinates';
import {getCountryRegion} from '../../../utils/countryRegions';

const CITY_RADIUS_METERS = 6000;

export function TerritoryField({control}) {
  const {t} = useTranslation();
  const lastPosition = useSelector(selectLastPosition);
  const countryCode = useSelector(state => selectProfile(state)?.countryCode);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const {field, fieldState} = useController({
    control,
    name: 'territoryBBox',
    rules: {required: t('common.validation.required')},
  });

  return (
    <>
      <SelectField
        ref={field.ref}
        label={t('organisation.tabs.territory')}
        valueText={field.value && t('organisation.territory.change')}
        placeholder={t('organisation.territory.frame')}
        icon="vector-square-edit"
        error={fieldState.error?.message}
        onPress={() => setIsPickerVisible(true)}
      />
      {field.value && <TerritoryMap territoryBBox={field.value} />}
      <TerritoryPicker
        isVisible={isPickerVisible}
        onDismiss={() => setIsPickerVisible(false)}
        value={field.value}
        onChange={field.onChange}
        fallbackRegion={
          lastPosition
            ? getRegionAround(lastPosition, CITY_RADIUS_METERS)
            : getCountryRegion(countryCode)
        }
      />
    </>
  );
}
