import {BIN_KINDS, MAX_BIN_NOTE_LENGTH} from '@tidypin/domain';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {CategoryGrid} from '../../../components/CategoryGrid';
import {FormTextField} from '../../../components/FormTextField';
import {RowGroup} from '../../../components/RowGroup';
import {Screen} from '../../../components/Screen';
import {ScrollContent} from '../../../components/ScrollContent';
import {SwitchRow} from '../../../components/SwitchRow';
import {
  useDeleteBinMutation,
  useSaveBinMutation,
} from '../../../store/organisationBinsApi';
import {colors} from '../../../theme';
import {BIN_ICONS} from '../../../utils/mapIcons';
import {ConfirmedButton} from '../ConfirmedButton';
import {LabelledField} from '../forms/LabelledField';
import {PositionField} from '../forms/PositionField';
import {SaveFooter} from '../forms/SaveFooter';
import {SegmentedField} from '../forms/SegmentedField';
import {useDocumentForm} from '../forms/useDocumentForm';

const DEFAULT_VALUES = {
  position: null,
  kind: 'bin',
  categoryIds: [],
  note: '',
  active: true,
};

/** Edits `bin`, or adds one. */
export function BinForm({title, organisation, bin}) {
  const {t} = useTranslation();
  const [saveBin] = useSaveBinMutation();
  const [deleteBin] = useDeleteBinMutation();
  const {form, saveAction, closeWithMessage} = useDocumentForm({
    storedDocument: bin,
    defaultValues: DEFAULT_VALUES,
    saveDocument: fields =>
      saveBin({...fields, orgId: organisation.id}).unwrap(),
    savedMessage: t('organisation.bins.saved'),
  });
  const {control} = form;
  const kind = useWatch({control, name: 'kind'});
  const {field: activeField} = useController({control, name: 'active'});
  const {field: categoriesField, fieldState: categoriesState} = useController({
    control,
    name: 'categoryIds',
    rules: {required: t('organisation.bins.categoryRequired')},
  });

  async function deleteAndClose() {
    await deleteBin(bin.id).unwrap();
    closeWithMessage(t('organisation.bins.deleted'));
  }

  return (
    <Screen
      title={title}
      footer={
        <SaveFooter
          organisation={organisation}
          form={form}
          action={saveAction}
          label={t('common.save')}
        />
      }>
      <ScrollContent>
        <PositionField
          form={form}
          territoryBBox={organisation.territoryBBox}
          storedPosition={bin}
          icon={BIN_ICONS[kind]}
          color={colors.primary}
        />
        <SegmentedField
          control={control}
          name="kind"
          label={t('organisation.form.type')}
          options={BIN_KINDS.map(value => ({
            value,
            label: t(`map.binKinds.${value}`),
          }))}
        />
        <LabelledField
          ref={categoriesField.ref}
          label={t('organisation.bins.accepts')}
          error={categoriesState.error?.message}>
          <CategoryGrid
            value={categoriesField.value}
            onChange={categoriesField.onChange}
          />
        </LabelledField>
        <FormTextField
          control={control}
          name="note"
          label={t('organisation.bins.note')}
          maxLength={MAX_BIN_NOTE_LENGTH}
          multiline
        />
        {bin && (
          <>
            <RowGroup>
              <SwitchRow
                title={t('map.active')}
                description={t('organisation.bins.activeHint')}
                value={activeField.value}
                onChange={activeField.onChange}
              />
            </RowGroup>
            <ConfirmedButton
              icon="delete-outline"
              label={t('organisation.bins.delete')}
              question={{
                title: t('organisation.bins.deleteTitle'),
                message: t('organisation.bins.deleteMessage'),
                confirmLabel: t('common.delete'),
                isDestructive: true,
              }}
              perform={deleteAndClose}
            />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
