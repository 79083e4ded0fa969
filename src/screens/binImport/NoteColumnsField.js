import {MAX_IMPORT_NOTE_COLUMN_COUNT} from '@tidypin/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {CheckboxRow} from '../../components/CheckboxRow';
import {RowGroup} from '../../components/RowGroup';
import {SelectField} from '../../components/SelectField';
import {Sheet} from '../../components/Sheet';
import {useFormatters} from '../../hooks/useFormatters';

/** `value` lists the indexes of the columns that are joined into a bin's note. */
export function NoteColumnsField({columns, value, onChange}) {
  const {t} = useTranslation();
  const {formatList} = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('binImport.columns.note', {
    max: MAX_IMPORT_NOTE_COLUMN_COUNT,
  });
  const selectedNames = value.map(
    index => columns.find(column => column.index === index).name,
  );
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <SelectField
        label={label}
        valueText={formatList(selectedNames)}
        placeholder={t('common.choose')}
        hint={t('binImport.columns.noteHint')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        onDismiss={closeSheet}
        title={label}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}>
        <RowGroup>
          {columns.map(({index, name, example}) => (
            <CheckboxRow
              key={index}
              title={name}
              description={example}
              value={value.includes(index)}
              isDisabled={
                value.length === MAX_IMPORT_NOTE_COLUMN_COUNT &&
                !value.includes(index)
              }
              onChange={isChecked =>
                onChange(
                  isChecked
                    ? [...value, index]
                    : value.filter(other => other !== index),
                )
              }
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
