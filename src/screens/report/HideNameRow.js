import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {RowGroup} from '../../components/RowGroup';
import {SwitchRow} from '../../components/SwitchRow';
import {selectProfile} from '../../store/sessionSlice';
import {colors} from '../../theme';

export function HideNameRow({value, onChange}) {
  const {t} = useTranslation();
  const {displayName} = useSelector(selectProfile);

  return (
    <RowGroup>
      <SwitchRow
        icon="incognito"
        iconColor={colors.textMuted}
        title={t('report.hideName')}
        description={t('report.shownAs', {
          name: value ? t('common.anonymous') : displayName,
        })}
        value={value}
        onChange={onChange}
      />
    </RowGroup>
  );
}
