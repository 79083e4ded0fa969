import {BIN_KINDS} from '@tidypin/domain';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {SectionHeading} from '../../components/SectionHeading';
import {SegmentedControl} from '../../components/SegmentedControl';
import {StepIntro} from '../../components/StepIntro';
import {joinDetails} from '../../utils/joinDetails';
import {NoteColumnsField} from './NoteColumnsField';
import {PositionFields} from './PositionFields';

export function ColumnsStep({
  header,
  file,
  rowCount,
  columns,
  mapping,
  kind,
  onMappingChange,
  onKindChange,
  onNext,
}) {
  const {t} = useTranslation();

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('common.next')}
          isDisabled={mapping.lonColumn === null}
          onPress={onNext}
        />
      }>
      <ScrollContent>
        <StepIntro
          title={t('binImport.columns.title')}
          description={joinDetails(
            t('binImport.rowCount', {count: rowCount}),
            file.fileName,
          )}
        />
        <SectionHeading title={t('binImport.columns.position')} />
        <PositionFields
          columns={columns}
          mapping={mapping}
          onChange={onMappingChange}
        />
        <SectionHeading title={t('binImport.columns.details')} />
        <SegmentedControl
          label={t('binImport.columns.kind')}
          options={BIN_KINDS.map(value => ({
            value,
            label: t(`map.binKinds.${value}`),
          }))}
          value={kind}
          onChange={onKindChange}
        />
        <NoteColumnsField
          columns={columns}
          value={mapping.noteColumns}
          onChange={noteColumns => onMappingChange({noteColumns})}
        />
      </ScrollContent>
    </Screen>
  );
}
