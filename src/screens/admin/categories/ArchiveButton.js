import {useTranslation} from 'react-i18next';
import {useSnackbar} from '../../../hooks/useSnackbar';
import {useSetCategoryArchivedMutation} from '../../../store/adminApi';
import {ActionButton} from '../ActionButton';

export function ArchiveButton({category}) {
  const {t} = useTranslation();
  const showSnackbar = useSnackbar();
  const [setCategoryArchived] = useSetCategoryArchivedMutation();

  async function submitChange(isArchived, message) {
    await setCategoryArchived({categoryId: category.id, isArchived}).unwrap();
    showSnackbar(message);
  }

  if (category.isArchived) {
    return (
      <ActionButton
        icon="restore"
        label={t('admin.categories.restore')}
        perform={() =>
          submitChange(false, t('admin.audit.actions.categoryRestored'))
        }
      />
    );
  }
  return (
    <ActionButton
      icon="archive-outline"
      label={t('admin.categories.archive')}
      confirmation={{
        title: t('admin.categories.archiveTitle', {name: category.label}),
        message: t('admin.categories.archiveHelp'),
      }}
      perform={() =>
        submitChange(true, t('admin.audit.actions.categoryArchived'))
      }
    />
  );
}
