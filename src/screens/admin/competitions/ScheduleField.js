import {getDayId} from '@tidypin/domain';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {DateRangeSheet} from '../../../components/DateRangeSheet';
import {SelectField} from '../../../components/SelectField';
import {useDateRangeText} from '../../../hooks/useDateRangeText';

/** Picks a competition's days. A date that has passed is locked, according to `status`. */
export function ScheduleField({control, status}) {
  const {t} = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {field, fieldState} = useController({
    control,
    name: 'days',
    rules: {required: t('common.validation.required')},
  });
  const valueText = useDateRangeText(field.value);

  return (
    <>
      <SelectField
        ref={field.ref}
        icon="calendar-range"
        label={t('admin.competitions.dates')}
        valueText={valueText}
        placeholder={t('common.choose')}
        hint={t(`admin.competitions.datesHints.${status}`)}
        error={fieldState.error?.message}
        isDisabled={status === 'ended'}
        onPress={() => setIsSheetVisible(true)}
      />
      <DateRangeSheet
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
        title={t('admin.competitions.dates')}
        value={field.value}
        onChange={field.onChange}
        minDate={getDayId(Date.now())}
        isStartLocked={status === 'active'}
      />
    </>
  );
}
