import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {OptionSheet} from '../../components/OptionSheet';
import {SelectField} from '../../components/SelectField';

/** Picks one of `columns`. `value` is its index in the file, or null. */
export function ColumnField({label, columns, value, onChange}) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedColumn = columns.find(column => column.index === value);

  return (
    <>
      <SelectField
        label={label}
        valueText={selectedColumn?.name}
        placeholder={t('common.choose')}
        hint={
          selectedColumn &&
          t('binImport.columns.example', {example: selectedColumn.example})
        }
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        onDismiss={() => setIsOpen(false)}
        title={label}
        options={columns.map(({index, name, example}) => ({
          value: index,
          label: name,
          description: example,
        }))}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
