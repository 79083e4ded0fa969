import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {MAX_REPORT_PHOTO_COUNT} from '@tidypin/domain';
import {useEffect, useEffectEvent} from 'react';
import {StepHeader} from '../../components/StepHeader';
import {usePosition} from '../../hooks/usePosition';
import {isBackAction} from '../../utils/isBackAction';
import {CategoriesStep} from './CategoriesStep';
import {shouldPinFollowFix} from './draftRules';
import {LocationStep} from './LocationStep';
import {PhotosStep} from './PhotosStep';
import {usePhotoPicker} from './usePhotoPicker';

const STEP_COMPONENTS = {
  photos: PhotosStep,
  categories: CategoriesStep,
  location: LocationStep,
};
const STEP_NAMES = Object.keys(STEP_COMPONENTS);

function addPhoto(draft, fileName) {
  const photoFileNames = [...draft.photoFileNames, fileName].slice(
    0,
    MAX_REPORT_PHOTO_COUNT,
  );
  if (draft.photoFileNames.length > 0) {
    return {photoFileNames};
  }
  // The first photo dates the report, and GPS then places a pin that the user has not placed.
  const pin = draft.pin?.accuracyMeters === undefined ? draft.pin : null;
  return {
    photoFileNames,
    pin,
    capturedAt: new Date().toISOString(),
    step: 'categories',
  };
}

/**
 * Steps 1 to 3 of Trash Found. updateDraft takes a function from the current draft to the changed
 * fields. onExit receives the navigation action when the user goes back from the first step.
 */
export function ReportForm({
  title,
  hasResultStep,
  draft,
  updateDraft,
  onExit,
  ...stepProps
}) {
  const navigation = useNavigation();
  const location = usePosition();
  const photoPicker = usePhotoPicker({
    maxCount: MAX_REPORT_PHOTO_COUNT - draft.photoFileNames.length,
    onPhoto: fileName => updateDraft(current => addPhoto(current, fileName)),
  });
  const setFields = fields => updateDraft(() => fields);
  const stepIndex = STEP_NAMES.indexOf(draft.step);
  const {preciseFix} = location;

  const openCameraIfNew = useEffectEvent(() => {
    if (draft.capturedAt === null) {
      photoPicker.openCamera();
    }
  });
  useEffect(() => openCameraIfNew(), []);

  const movePinToFix = useEffectEvent(() => {
    if (preciseFix && shouldPinFollowFix(draft, preciseFix, Date.now())) {
      setFields({pin: preciseFix});
    }
  });
  useEffect(() => movePinToFix(), [preciseFix, draft.capturedAt]);

  usePreventRemove(true, ({data: {action}}) => {
    if (!isBackAction(action)) {
      navigation.dispatch(action);
    } else if (stepIndex > 0) {
      setFields({step: STEP_NAMES[stepIndex - 1]});
    } else {
      onExit(action);
    }
  });

  const Step = STEP_COMPONENTS[draft.step];
  return (
    <Step
      {...stepProps}
      header={
        <StepHeader
          title={title}
          stepIndex={stepIndex}
          stepCount={STEP_NAMES.length + (hasResultStep ? 1 : 0)}
        />
      }
      draft={draft}
      location={location}
      photoPicker={photoPicker}
      onChange={setFields}
      onNext={() => setFields({step: STEP_NAMES[stepIndex + 1]})}
    />
  );
}
