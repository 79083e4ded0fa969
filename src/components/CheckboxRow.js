import {colors} from '../theme';
import {ListRow} from './ListRow';

export function CheckboxRow({value, onChange, ...rowProps}) {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={value}
      icon={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
      iconColor={value ? colors.primary : colors.textMuted}
      end={false}
      onPress={() => onChange(!value)}
    />
  );
}
