import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {ActionBanner} from '../../components/ActionBanner';
import {AppText} from '../../components/AppText';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {Sheet} from '../../components/Sheet';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useConfirm} from '../../hooks/useConfirm';
import {useReportTitle} from '../../hooks/useReportTitle';
import {useSnackbar} from '../../hooks/useSnackbar';
import {colors} from '../../theme';
import {CommentSheet} from './CommentSheet';
import {getEntryCapabilities, useEntryCommands} from './useEntryCommands';

/** The options of one entry. It stays open until the chosen command succeeds, and shows its error. */
export function EntrySheet({entry, onDismiss, onReportDeleted}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const title = useReportTitle(entry.report);
  const commands = useEntryCommands(entry);
  const [isEditingComment, setIsEditingComment] = useState(false);
  const [pendingIcon, setPendingIcon] = useState(null);
  const {canChangeName, canChangeReport, canEditAllFields, canDeleteCleanup} =
    getEntryCapabilities(entry);
  const nameChange = entry.isNameHidden ? 'show' : 'hide';

  const action = useAsyncAction(async ({runCommand, successMessage}) => {
    await runCommand();
    showSnackbar(successMessage);
    onDismiss();
  });

  async function selectCommand(option) {
    const isConfirmed =
      !option.confirmation ||
      (await confirm({
        ...option.confirmation,
        confirmLabel: t('common.delete'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      setPendingIcon(option.icon);
      await action.run(option);
    }
  }

  function startEdit() {
    if (canEditAllFields) {
      const {reportId, report, isNameHidden} = entry.queueItem;
      onDismiss();
      navigation.navigate('EditQueuedReport', {
        queuedReport: {...report, clientId: reportId, isNameHidden},
      });
    } else {
      setIsEditingComment(true);
    }
  }

  async function deleteReport() {
    await commands.deleteReport();
    onReportDeleted?.();
  }

  function createDeleteOption(target, icon, runCommand) {
    return {
      label: t(`contributions.deleteLabels.${target}`),
      icon,
      runCommand,
      confirmation: {
        title: t(`contributions.deleteTitles.${target}`),
        message: t(`contributions.deleteMessages.${target}`),
      },
      successMessage: t(`contributions.deleteResults.${target}`),
    };
  }

  const options = [
    canChangeReport && {
      label: canEditAllFields
        ? t('contributions.editReport')
        : t('contributions.editComment'),
      icon: 'pencil-outline',
      onPress: startEdit,
    },
    canChangeName && {
      label: t(`contributions.nameLabels.${nameChange}`),
      icon: entry.isNameHidden ? 'eye-outline' : 'eye-off-outline',
      runCommand: () =>
        commands.updateEntry({isNameHidden: !entry.isNameHidden}),
      successMessage: t(`contributions.nameResults.${nameChange}`),
    },
    canDeleteCleanup &&
      createDeleteOption('cleanup', 'undo-variant', commands.deleteCleanup),
    canChangeReport &&
      createDeleteOption('report', 'trash-can-outline', deleteReport),
  ].filter(Boolean);

  if (isEditingComment) {
    return (
      <CommentSheet
        comment={entry.report.comment ?? ''}
        onSave={comment => commands.updateEntry({comment})}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Sheet
      isVisible
      title={
        entry.isReporter
          ? t('contributions.yourReport')
          : t('contributions.yourCleanup')
      }
      onDismiss={onDismiss}>
      <AppText color={colors.textMuted} numberOfLines={2}>
        {title}
      </AppText>
      <ActionBanner action={action} />
      <RowGroup>
        {options.map(option => (
          <ListRow
            key={option.icon}
            title={option.label}
            icon={option.icon}
            iconColor={option.confirmation ? colors.error : colors.primary}
            titleColor={option.confirmation ? colors.error : colors.text}
            isDisabled={action.isPending}
            end={
              action.isPending &&
              option.icon === pendingIcon && (
                <ActivityIndicator
                  aria-label={t('common.loading')}
                  color={colors.primary}
                />
              )
            }
            onPress={option.onPress ?? (() => selectCommand(option))}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
