import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StepHeader} from '../../components/StepHeader';
import {isolateDirection} from '../../utils/isolateDirection';
import {ColumnsStep} from './ColumnsStep';
import {ImportCategoriesStep} from './ImportCategoriesStep';
import {ImportProgress} from './ImportProgress';
import {PreviewStep} from './PreviewStep';
import {useImportAction} from './useImportAction';
import {useImportExit} from './useImportExit';

const STEPS = [ColumnsStep, ImportCategoriesStep, PreviewStep];

/** The params are the picked `file` and `table`, the result of inspectBinFile. */
export function ImportStepsScreen({route}) {
  const {file, table} = route.params;
  const {t} = useTranslation();
  const [stepIndex, setStepIndex] = useState(0);
  const [mapping, setMapping] = useState(table.suggestedMapping);
  const [kind, setKind] = useState('bin');
  const [confirmedBins, setConfirmedBins] = useState(null);
  const importAction = useImportAction({fileName: file.fileName, kind});

  const closeScreen = useImportExit({
    isImporting: confirmedBins !== null,
    isDone: importAction.progress.isDone,
    hasChanges: mapping !== table.suggestedMapping,
    onPreviousStep:
      stepIndex > 0 && !confirmedBins
        ? () => setStepIndex(stepIndex - 1)
        : null,
  });

  function startImport(bins) {
    setConfirmedBins(bins);
    importAction.run(bins);
  }

  if (confirmedBins) {
    return (
      <ImportProgress
        action={importAction}
        bins={confirmedBins}
        onDone={closeScreen}
      />
    );
  }

  const Step = STEPS[stepIndex];
  const columns = table.columns.map(column => ({
    ...column,
    name:
      column.name || t('binImport.columns.unnamed', {number: column.index + 1}),
    // Right-to-left text would reverse a pair of coordinates and move a minus sign.
    example: isolateDirection(column.example),
  }));
  return (
    <Step
      header={
        <StepHeader
          title={t('organisation.bins.import')}
          stepIndex={stepIndex}
          stepCount={STEPS.length}
        />
      }
      file={file}
      rowCount={table.rowCount}
      columns={columns}
      mapping={mapping}
      kind={kind}
      onMappingChange={fields => setMapping({...mapping, ...fields})}
      onKindChange={setKind}
      onNext={() => setStepIndex(stepIndex + 1)}
      onImport={startImport}
      onClose={closeScreen}
    />
  );
}
