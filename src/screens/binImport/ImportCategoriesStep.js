import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {CategoryGrid} from '../../components/CategoryGrid';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {SegmentedControl} from '../../components/SegmentedControl';
import {StepIntro} from '../../components/StepIntro';
import {ColumnField} from './ColumnField';
import {ValueCategoryList} from './ValueCategoryList';

export function ImportCategoriesStep({
  header,
  columns,
  mapping,
  onMappingChange,
  onNext,
}) {
  const {t} = useTranslation();
  const {latColumn, lonColumn, categoryColumn, categoryIds, categoriesByValue} =
    mapping;
  // The column to which categoriesByValue belongs, so that a look at "Same for all" loses no choice.
  const [listedColumn, setListedColumn] = useState(categoryColumn);
  const eligibleColumns = columns.filter(
    ({index, values}) => values && index !== latColumn && index !== lonColumn,
  );
  const getColumn = index => columns.find(column => column.index === index);
  const isByColumn = categoryColumn !== null;
  const hasModeChoice = isByColumn || eligibleColumns.length > 0;
  const hasCategory = isByColumn
    ? categoriesByValue.some(entry => entry.categoryIds.length > 0)
    : categoryIds.length > 0;

  function selectColumn(index) {
    const suggestedEntries = getColumn(index).values.map(
      ({rowCount, ...entry}) => entry,
    );
    setListedColumn(index);
    onMappingChange({
      categoryColumn: index,
      categoriesByValue:
        index === listedColumn ? categoriesByValue : suggestedEntries,
    });
  }

  function handleModeChange(shouldUseColumn) {
    if (shouldUseColumn) {
      selectColumn(listedColumn ?? eligibleColumns[0].index);
    } else {
      onMappingChange({categoryColumn: null});
    }
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('common.next')}
          isDisabled={!hasCategory}
          onPress={onNext}
        />
      }>
      <ScrollContent>
        <StepIntro
          title={t('binImport.categories.title')}
          description={t('binImport.categories.help')}
        />
        {hasModeChoice && (
          <SegmentedControl
            label={t('binImport.categories.title')}
            options={[
              {value: false, label: t('binImport.categories.sameForAll')},
              {value: true, label: t('binImport.categories.byColumn')},
            ]}
            value={isByColumn}
            onChange={handleModeChange}
          />
        )}
        {isByColumn ? (
          <>
            <ColumnField
              label={t('binImport.categories.column')}
              columns={eligibleColumns}
              value={categoryColumn}
              onChange={selectColumn}
            />
            <ValueCategoryList
              column={getColumn(categoryColumn)}
              entries={categoriesByValue}
              onChange={entries =>
                onMappingChange({categoriesByValue: entries})
              }
            />
          </>
        ) : (
          <CategoryGrid
            value={categoryIds}
            onChange={ids => onMappingChange({categoryIds: ids})}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
