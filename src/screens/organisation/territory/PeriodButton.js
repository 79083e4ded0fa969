import {getDayId} from '@tidypin/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {DateRangeSheet} from '../../../components/DateRangeSheet';
import {FieldMessage} from '../../../components/FieldMessage';
import {Icon} from '../../../components/Icon';
import {OptionSheet} from '../../../components/OptionSheet';
import {Touchable} from '../../../components/Touchable';
import {useDateRangeText} from '../../../hooks/useDateRangeText';
import {colors, radii, spacing} from '../../../theme';
import {joinDetails} from '../../../utils/joinDetails';
import {DATE_PRESET_NAMES} from './datePresets';

const CUSTOM_NAME = 'custom';

/** Shows dateRange, and calls onChange with a preset's `{name}` or a custom `{name, dateRange}`. */
export function PeriodButton({name, dateRange, onChange}) {
  const {t} = useTranslation();
  const rangeText = useDateRangeText(dateRange);
  const [visibleSheet, setVisibleSheet] = useState(null);
  const title = t('organisation.dates.period');
  const closeSheet = () => setVisibleSheet(null);

  function selectOption(selectedName) {
    if (selectedName === CUSTOM_NAME) {
      setVisibleSheet('calendar');
    } else {
      onChange({name: selectedName});
    }
  }

  return (
    <>
      <Touchable
        label={joinDetails(title, rangeText)}
        onPress={() => setVisibleSheet('presets')}
        style={styles.button}>
        <Icon name="calendar-range-outline" size={18} />
        <AppText variant="label" style={styles.text}>
          {rangeText}
        </AppText>
      </Touchable>
      <OptionSheet
        isVisible={visibleSheet === 'presets'}
        onDismiss={closeSheet}
        title={title}
        options={[...DATE_PRESET_NAMES, CUSTOM_NAME].map(value => ({
          value,
          label: t(`organisation.dates.presets.${value}`),
        }))}
        value={name}
        onChange={selectOption}
        footer={<FieldMessage hint={t('organisation.dates.hint')} />}
      />
      <DateRangeSheet
        isVisible={visibleSheet === 'calendar'}
        onDismiss={closeSheet}
        title={title}
        value={dateRange}
        maxDate={getDayId(Date.now())}
        onChange={selectedRange =>
          onChange({name: CUSTOM_NAME, dateRange: selectedRange})
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  text: {flex: 1},
});
