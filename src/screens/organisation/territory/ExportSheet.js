import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {FieldMessage} from '../../../components/FieldMessage';
import {ProgressBar} from '../../../components/ProgressBar';
import {RadioGroup} from '../../../components/RadioGroup';
import {Sheet} from '../../../components/Sheet';
import {SubmitButton} from '../../../components/SubmitButton';
import {useDateRangeText} from '../../../hooks/useDateRangeText';
import {joinDetails} from '../../../utils/joinDetails';
import {useTerritoryExport} from './useTerritoryExport';

const FORMATS = [
  {value: 'csv', label: 'CSV', icon: 'table'},
  {value: 'geojson', label: 'GeoJSON', icon: 'map-outline'},
];

export function ExportSheet({dateRange, reportCount, onDismiss}) {
  const {t} = useTranslation();
  const rangeText = useDateRangeText(dateRange);
  const [format, setFormat] = useState('csv');
  const {action, rowCount} = useTerritoryExport({
    dateRange,
    onExported: onDismiss,
  });

  return (
    <Sheet
      isVisible
      onDismiss={onDismiss}
      title={t('organisation.export.title')}
      footer={
        <>
          {action.isPending && (
            <ProgressBar
              label={t('organisation.export.title')}
              fraction={rowCount / reportCount}
            />
          )}
          <SubmitButton
            action={action}
            icon="share-variant-outline"
            label={t('organisation.export.submit')}
            onPress={() => action.run(format)}
          />
        </>
      }>
      <AppText>
        {joinDetails(t('map.counts.reports', {count: reportCount}), rangeText)}
      </AppText>
      <RadioGroup
        options={FORMATS.map(option => ({
          ...option,
          description: t(`organisation.export.formats.${option.value}`),
          isDisabled: action.isPending,
        }))}
        value={format}
        onChange={setFormat}
      />
      <FieldMessage hint={t('organisation.export.privacy')} />
    </Sheet>
  );
}
