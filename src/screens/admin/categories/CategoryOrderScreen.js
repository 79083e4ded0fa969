import {useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {IconButton} from '../../../components/IconButton';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useCategories} from '../../../hooks/useCategories';
import {useReorderCategoriesMutation} from '../../../store/adminApi';
import {colors, spacing} from '../../../theme';
import {joinDetails} from '../../../utils/joinDetails';
import {FormScreen} from '../FormScreen';

export function CategoryOrderScreen() {
  const {t} = useTranslation();
  const {activeCategories, getCategory} = useCategories();
  const form = useForm({
    defaultValues: {categoryIds: activeCategories.map(({id}) => id)},
  });
  const {field} = useController({control: form.control, name: 'categoryIds'});
  const [reorderCategories] = useReorderCategoriesMutation();
  const [announcement, setAnnouncement] = useState(null);
  const categoryIds = field.value;
  useAnnouncement(announcement);

  function moveCategory({id, label}, index) {
    const nextIds = categoryIds.filter(otherId => otherId !== id);
    nextIds.splice(index, 0, id);
    field.onChange(nextIds);
    setAnnouncement(
      joinDetails(
        label,
        t('common.fraction', {value: index + 1, total: nextIds.length}),
      ),
    );
  }

  return (
    <FormScreen
      title={t('admin.categories.reorder')}
      form={form}
      onSave={values => reorderCategories(values).unwrap()}>
      <AppText color={colors.textMuted}>
        {t('admin.categories.reorderHelp')}
      </AppText>
      <RowGroup>
        {categoryIds.map(getCategory).map((category, index) => (
          <ListRow
            key={category.id}
            start={<IconTile icon={category.icon} color={category.color} />}
            title={category.label}
            style={styles.row}
            end={
              <View style={styles.buttons}>
                <IconButton
                  icon="arrow-up"
                  label={t('admin.categories.moveUp', {name: category.label})}
                  isDisabled={index === 0}
                  onPress={() => moveCategory(category, index - 1)}
                />
                <IconButton
                  icon="arrow-down"
                  label={t('admin.categories.moveDown', {name: category.label})}
                  isDisabled={index === categoryIds.length - 1}
                  onPress={() => moveCategory(category, index + 1)}
                />
              </View>
            }
          />
        ))}
      </RowGroup>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.sm, paddingEnd: spacing.xs},
  buttons: {flexDirection: 'row'},
});
