import {MAX_CATEGORY_COUNT} from '@tidypin/domain';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {IconButton} from '../../../components/IconButton';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {Screen} from '../../../components/Screen';
import {ScrollContent} from '../../../components/ScrollContent';
import {useCategories} from '../../../hooks/useCategories';
import {colors} from '../../../theme';

export function CategoryListScreen({navigation}) {
  const {t} = useTranslation();
  const {categories, activeCategories} = useCategories();
  const archivedCategories = categories.filter(category => category.isArchived);

  function renderCategory({id, label, icon, color, hazardous, isArchived}) {
    return (
      <ListRow
        key={id}
        start={
          <IconTile icon={icon} color={isArchived ? colors.textMuted : color} />
        }
        title={label}
        description={hazardous && t('admin.categories.hazardousHelp')}
        onPress={() => navigation.navigate('CategoryForm', {categoryId: id})}
      />
    );
  }

  return (
    <Screen
      title={t('admin.categories.title')}
      headerEnd={
        <IconButton
          icon="swap-vertical"
          label={t('admin.categories.reorder')}
          isDisabled={activeCategories.length < 2}
          onPress={() => navigation.navigate('CategoryOrder')}
        />
      }
      footer={
        categories.length < MAX_CATEGORY_COUNT ? (
          <Button
            icon="plus"
            label={t('admin.categories.new')}
            onPress={() => navigation.navigate('CategoryForm')}
          />
        ) : (
          <Banner
            message={t('admin.errors.category-limit-reached', {
              max: MAX_CATEGORY_COUNT,
            })}
          />
        )
      }>
      {categories.length === 0 ? (
        <EmptyState
          icon="shape-outline"
          title={t('admin.categories.emptyTitle')}
          message={t('admin.errors.last-category')}
        />
      ) : (
        <ScrollContent>
          <RowGroup>{activeCategories.map(renderCategory)}</RowGroup>
          {archivedCategories.length > 0 && (
            <RowGroup title={t('admin.categories.archived')}>
              {archivedCategories.map(renderCategory)}
            </RowGroup>
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}
