import {colors} from '../theme';
import {Icon} from './Icon';
import {ListRow} from './ListRow';

export function RadioRow({isSelected, ...rowProps}) {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      end={
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? colors.primary : colors.textMuted}
        />
      }
    />
  );
}
