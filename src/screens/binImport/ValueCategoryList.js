import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {CategoryGrid} from '../../components/CategoryGrid';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {Sheet} from '../../components/Sheet';
import {useCategories} from '../../hooks/useCategories';
import {useFormatters} from '../../hooks/useFormatters';
import {colors} from '../../theme';
import {joinDetails} from '../../utils/joinDetails';

const SKIPPED_APPEARANCE = {icon: 'help', color: colors.textMuted};

/** `entries` holds one `{value, categoryIds}` for each of column.values, in the same order. */
export function ValueCategoryList({column, entries, onChange}) {
  const {t} = useTranslation();
  const {formatList} = useFormatters();
  const {getCategories} = useCategories();
  const [editedIndex, setEditedIndex] = useState(null);
  const editedEntry = entries[editedIndex];
  const getTitle = ({value}) => value || t('binImport.categories.emptyValue');
  const closeSheet = () => setEditedIndex(null);

  function renderEntry(entry, index) {
    const categories = getCategories(entry.categoryIds);
    const {icon, color} = categories[0] ?? SKIPPED_APPEARANCE;
    return (
      <ListRow
        key={entry.value}
        start={<IconTile icon={icon} color={color} />}
        title={getTitle(entry)}
        description={joinDetails(
          t('binImport.rowCount', {count: column.values[index].rowCount}),
          formatList(categories.map(category => category.label)) ||
            t('binImport.categories.skipped'),
        )}
        onPress={() => setEditedIndex(index)}
      />
    );
  }

  return (
    <>
      <RowGroup>{entries.map(renderEntry)}</RowGroup>
      {editedEntry && (
        <Sheet
          isVisible
          title={getTitle(editedEntry)}
          onDismiss={closeSheet}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}>
          <CategoryGrid
            value={editedEntry.categoryIds}
            onChange={categoryIds =>
              onChange(
                entries.map(entry =>
                  entry === editedEntry ? {...entry, categoryIds} : entry,
                ),
              )
            }
          />
        </Sheet>
      )}
    </>
  );
}
