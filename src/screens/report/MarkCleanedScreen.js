import {usePreventRemove} from '@react-navigation/native';
import {getDistanceMeters, MAX_CLEANUP_DISTANCE_METERS} from '@tidypin/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from '../../components/Banner';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {StepIntro} from '../../components/StepIntro';
import {SubmitButton} from '../../components/SubmitButton';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useConfirmDiscard} from '../../hooks/useConfirmDiscard';
import {useIsReporter} from '../../hooks/useIsReporter';
import {useOpenIncidents} from '../../hooks/useOpenIncidents';
import {usePosition} from '../../hooks/usePosition';
import {discardPhoto, enqueueCleanup} from '../../store/queue';
import {selectProfile} from '../../store/sessionSlice';
import {isBackAction} from '../../utils/isBackAction';
import {CleanupPositionBanner} from './CleanupPositionBanner';
import {HideNameRow} from './HideNameRow';
import {openAboveMenu} from './openAboveMenu';
import {PhotoEditor} from './PhotoEditor';
import {SafetyNotice} from './SafetyNotice';
import {useNameVisibility} from './useNameVisibility';
import {usePhotoPicker} from './usePhotoPicker';

const UNSAFE_INCIDENT_KINDS = ['dangerous', 'toxic'];

export function MarkCleanedScreen({navigation, route}) {
  const {report} = route.params;
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const confirmDiscard = useConfirmDiscard();
  const profile = useSelector(selectProfile);
  const location = usePosition();
  const incidents = useOpenIncidents(report.id);
  const isReporter = useIsReporter(report);
  const [isSafetyConfirmed, setIsSafetyConfirmed] = useState(false);
  const [photoFileName, setPhotoFileName] = useState(null);
  const [isNameHidden, setIsNameHidden] = useNameVisibility();
  const photoPicker = usePhotoPicker({maxCount: 1, onPhoto: setPhotoFileName});

  const isReportAnonymous = report.isNameHidden ?? report.reporterId === null;
  const isUnsafe =
    report.isHazardous ||
    incidents.some(({kind}) => UNSAFE_INCIDENT_KINDS.includes(kind));
  const distanceMeters =
    location.preciseFix && getDistanceMeters(location.preciseFix, report);
  const isInRange =
    distanceMeters !== null && distanceMeters <= MAX_CLEANUP_DISTANCE_METERS;

  const action = useAsyncAction(async () => {
    const {lat, lon} = location.preciseFix;
    await dispatch(
      enqueueCleanup({
        report,
        lat,
        lon,
        photoFileName,
        isNameHidden: isReporter ? isReportAnonymous : isNameHidden,
      }),
    );
    openAboveMenu(navigation, 'CleanupSent', {reportId: report.id});
  });

  function removePhoto() {
    dispatch(discardPhoto(photoFileName));
    setPhotoFileName(null);
  }

  usePreventRemove(photoFileName !== null, async ({data}) => {
    if (!isBackAction(data.action)) {
      navigation.dispatch(data.action);
    } else if (await confirmDiscard()) {
      navigation.dispatch(data.action);
      dispatch(discardPhoto(photoFileName));
    }
  });

  if (isUnsafe && !isSafetyConfirmed) {
    return <SafetyNotice onConfirm={() => setIsSafetyConfirmed(true)} />;
  }
  return (
    <Screen
      title={t('report.cleanup.title')}
      footer={
        <SubmitButton
          action={action}
          icon="broom"
          label={t('report.cleanup.confirm')}
          isDisabled={
            !isInRange ||
            photoPicker.isPending ||
            !(isReporter || photoFileName)
          }
        />
      }>
      <ScrollContent>
        {!isInRange && (
          <CleanupPositionBanner
            location={location}
            distanceMeters={distanceMeters}
          />
        )}
        <StepIntro
          title={t('report.cleanup.photoTitle')}
          description={
            isReporter
              ? t('report.cleanup.photoOptional')
              : t('errors.clean-photo-required')
          }
        />
        <PhotoEditor
          fileNames={photoFileName ? [photoFileName] : []}
          maxCount={1}
          photoPicker={photoPicker}
          onRemove={removePhoto}
        />
        {isReporter ? (
          <Banner
            icon="account-outline"
            message={t('report.shownAs', {
              name: isReportAnonymous
                ? t('common.anonymous')
                : profile.displayName,
            })}
          />
        ) : (
          <HideNameRow value={isNameHidden} onChange={setIsNameHidden} />
        )}
      </ScrollContent>
    </Screen>
  );
}
