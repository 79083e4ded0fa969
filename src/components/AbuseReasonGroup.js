import {ABUSE_REASONS} from '@tidypin/domain';
import {useTranslation} from 'react-i18next';
import {colors} from '../theme';
import {RadioGroup} from './RadioGroup';

export const ABUSE_REASON_ICONS = {
  notLitter: 'image-off-outline',
  offensive: 'alert-octagon-outline',
  personalInformation: 'card-account-details-outline',
  noLongerThere: 'map-marker-off-outline',
  notCleaned: 'broom',
  spam: 'bullhorn-outline',
};

/** A choice of the abuse reasons that apply to targetType. isCleaned is for a report. */
export function AbuseReasonGroup({targetType, isCleaned, ...groupProps}) {
  const {t} = useTranslation();
  const excludedReason = isCleaned ? 'noLongerThere' : 'notCleaned';
  const options = ABUSE_REASONS[targetType]
    .filter(reason => reason !== excludedReason)
    .map(reason => ({
      value: reason,
      label: t(`admin.reasons.${reason}`),
      icon: ABUSE_REASON_ICONS[reason],
      iconColor: colors.textMuted,
    }));

  return <RadioGroup options={options} {...groupProps} />;
}
