import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RowGroup} from '../../components/RowGroup';
import {SegmentedControl} from '../../components/SegmentedControl';
import {SwitchRow} from '../../components/SwitchRow';
import {ColumnField} from './ColumnField';

export function PositionFields({columns, mapping, onChange}) {
  const {t} = useTranslation();
  const {latColumn, lonColumn, isLonFirst} = mapping;
  const [isSingleColumn, setIsSingleColumn] = useState(latColumn === lonColumn);
  const hasFixedOrder = columns.find(
    column => column.index === latColumn,
  ).isGeometry;

  function handleLayoutChange(isSingle) {
    if (isSingle !== isSingleColumn) {
      setIsSingleColumn(isSingle);
      onChange({lonColumn: isSingle ? latColumn : null});
    }
  }

  return (
    <>
      <SegmentedControl
        label={t('binImport.columns.position')}
        options={[
          {value: false, label: t('binImport.columns.twoColumns')},
          {value: true, label: t('binImport.columns.oneColumn')},
        ]}
        value={isSingleColumn}
        onChange={handleLayoutChange}
      />
      {isSingleColumn ? (
        <ColumnField
          label={t('binImport.columns.position')}
          columns={columns}
          value={latColumn}
          onChange={index => onChange({latColumn: index, lonColumn: index})}
        />
      ) : (
        <>
          <ColumnField
            label={t('binImport.columns.latitude')}
            columns={columns}
            value={latColumn}
            onChange={index => onChange({latColumn: index})}
          />
          <ColumnField
            label={t('binImport.columns.longitude')}
            columns={columns}
            value={lonColumn}
            onChange={index => onChange({lonColumn: index})}
          />
        </>
      )}
      {isSingleColumn && !hasFixedOrder && (
        <RowGroup>
          <SwitchRow
            title={t('binImport.columns.lonFirst')}
            value={isLonFirst}
            onChange={value => onChange({isLonFirst: value})}
          />
        </RowGroup>
      )}
    </>
  );
}
