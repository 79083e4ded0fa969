import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Banner} from '../../components/Banner';
import {LocationBanner} from '../../components/LocationBanner';
import {PinPicker} from '../../components/PinPicker';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {StepIntro} from '../../components/StepIntro';
import {SubmitButton} from '../../components/SubmitButton';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCategories} from '../../hooks/useCategories';
import {selectIsOnline} from '../../store/deviceSlice';
import {selectProfile} from '../../store/sessionSlice';
import {getRegionAround} from '../../utils/coordinates';
import {getCountryRegion} from '../../utils/countryRegions';
import {DuplicateBanner} from './DuplicateBanner';
import {HideNameRow} from './HideNameRow';
import {PinStatus} from './PinStatus';
import {usePossibleDuplicate} from './usePossibleDuplicate';

const COORDINATE_DECIMALS = 5;

function OfflineMapBanner({pin}) {
  const {t} = useTranslation();
  const coordinates =
    pin &&
    [pin.lat, pin.lon]
      .map(degrees => degrees.toFixed(COORDINATE_DECIMALS))
      .join(', ');

  return (
    <Banner
      icon="cloud-off-outline"
      title={coordinates}
      message={
        pin
          ? t('report.location.offlineWithPin')
          : t('report.location.offlineWithoutPin')
      }
    />
  );
}

export function LocationStep({
  header,
  notice,
  draft,
  location,
  sendLabel,
  isNameHidden,
  onNameHiddenChange,
  onChange,
  onSend,
}) {
  const {pin, categoryIds} = draft;
  const {t} = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const {countryCode} = useSelector(selectProfile);
  const [category] = useCategories().getCategories(categoryIds);
  const duplicate = usePossibleDuplicate(draft);
  const action = useAsyncAction(onSend);
  const label =
    sendLabel ?? (duplicate ? t('report.sendAnyway') : t('report.send'));
  const {position} = location;

  return (
    <Screen
      header={header}
      footer={
        <SubmitButton
          action={action}
          icon={sendLabel ? 'check' : 'send'}
          label={label}
          isDisabled={!pin}
        />
      }>
      <ScrollContent>
        {notice}
        {pin ? (
          <StepIntro
            title={t('report.location.title')}
            description={t('report.location.help')}
          />
        ) : (
          <StepIntro
            title={t('report.location.manualTitle')}
            description={t('report.location.manualHelp')}
          />
        )}
        <View style={styles.map}>
          <PinPicker
            value={pin}
            onChange={placedPin => onChange({pin: placedPin})}
            icon={category.icon}
            color={category.color}
            userPosition={position}
            fallbackRegion={
              position
                ? getRegionAround(
                    position,
                    Math.max(position.accuracyMeters, 200),
                  )
                : getCountryRegion(countryCode)
            }
            style={styles.map}
          />
          <PinStatus pin={pin} isLocating={location.status === 'locating'} />
        </View>
        {!pin && (
          <LocationBanner
            location={location}
            deniedMessage={t('report.location.denied')}
          />
        )}
        {!isOnline && <OfflineMapBanner pin={pin} />}
        {duplicate && <DuplicateBanner report={duplicate} />}
        <HideNameRow value={isNameHidden} onChange={onNameHiddenChange} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: {flexGrow: 1},
});
