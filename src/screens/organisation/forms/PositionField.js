import {isInsideBoundingBox} from '@tidypin/domain';
import {useEffect} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {PinPicker} from '../../../components/PinPicker';
import {TerritoryOutline} from '../../../components/TerritoryOutline';
import {usePosition} from '../../../hooks/usePosition';
import {getTerritoryRegion} from '../../../utils/territoryGeometry';
import {LabelledField} from './LabelledField';

/** The form's `position`. Without one, it starts at the user's, if that is inside the territory. */
export function PositionField({
  form,
  territoryBBox,
  storedPosition,
  icon,
  color,
}) {
  const {t} = useTranslation();
  const {position: userPosition, preciseFix} = usePosition();
  const {control, getValues, resetField} = form;

  function validatePosition(position) {
    if (!position) {
      return t('organisation.form.positionRequired');
    }
    // A document that a corrected territory no longer covers can still be edited in place.
    const isUnchanged =
      position.lat === storedPosition?.lat &&
      position.lon === storedPosition?.lon;
    return (
      isUnchanged ||
      isInsideBoundingBox(position, territoryBBox) ||
      t('organisation.form.outsideTerritory')
    );
  }

  const {field, fieldState} = useController({
    control,
    name: 'position',
    rules: {validate: validatePosition},
  });
  const isFixUsable =
    preciseFix && isInsideBoundingBox(preciseFix, territoryBBox);

  useEffect(() => {
    // Unlike field.value, getValues includes a pin that was placed since this render.
    if (isFixUsable && !getValues('position')) {
      const {lat, lon} = preciseFix;
      resetField('position', {defaultValue: {lat, lon}});
    }
  }, [isFixUsable, preciseFix, getValues, resetField]);

  return (
    <LabelledField
      ref={field.ref}
      label={t('organisation.form.location')}
      error={fieldState.error?.message}
      hint={t('organisation.form.positionHint')}>
      <PinPicker
        value={field.value}
        onChange={field.onChange}
        icon={icon}
        color={color}
        userPosition={userPosition}
        fallbackRegion={getTerritoryRegion(territoryBBox)}>
        <TerritoryOutline territoryBBox={territoryBBox} />
      </PinPicker>
    </LabelledField>
  );
}
