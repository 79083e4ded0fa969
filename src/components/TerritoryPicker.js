import {useTranslation} from 'react-i18next';
import {Sheet} from './Sheet';
import {TerritoryEditor} from './TerritoryEditor';

/** A sheet in which the user frames `value`, a territory or null. Null opens on fallbackRegion. */
export function TerritoryPicker({
  isVisible,
  onDismiss,
  value,
  onChange,
  fallbackRegion,
}) {
  const {t} = useTranslation();

  function handleConfirm(territoryBBox) {
    onDismiss();
    onChange(territoryBBox);
  }

  return (
    <Sheet
      isVisible={isVisible}
      onDismiss={onDismiss}
      title={t('organisation.territory.frame')}
      isFullHeight>
      <TerritoryEditor
        initialValue={value}
        fallbackRegion={fallbackRegion}
        onConfirm={handleConfirm}
      />
    </Sheet>
  );
}
