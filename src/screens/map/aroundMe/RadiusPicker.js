import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {OptionSheet} from '../../../components/OptionSheet';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Touchable} from '../../../components/Touchable';
import {useFormatters} from '../../../hooks/useFormatters';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {colors, floatingShadow, radii, spacing} from '../../../theme';
import {joinDetails} from '../../../utils/joinDetails';
import {SEARCH_RADII_METERS} from '../search/searchRadii';

/** The toolbar has room for one row, so with large text the options move into a sheet. */
export function RadiusPicker({value, onChange}) {
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();
  const isLargeText = useIsLargeText();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t('map.radius');
  const options = SEARCH_RADII_METERS.map(radiusMeters => ({
    value: radiusMeters,
    label: formatDistance(radiusMeters),
  }));

  if (!isLargeText) {
    return (
      <SegmentedControl
        label={title}
        options={options}
        value={value}
        onChange={onChange}
        style={styles.control}
      />
    );
  }
  return (
    <>
      <Touchable
        label={joinDetails(title, formatDistance(value))}
        onPress={() => setIsSheetVisible(true)}
        style={[styles.control, styles.button]}>
        <AppText variant="label">{formatDistance(value)}</AppText>
        <Icon name="chevron-down" />
      </Touchable>
      <OptionSheet
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
        title={title}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  control: {...floatingShadow, flex: 1},
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
});
