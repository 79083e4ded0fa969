import {useCategories} from '../hooks/useCategories';
import {Chip} from './Chip';

/** One chip per category, for use inside a ChipRow. Those past maxCount collapse into "+N". */
export function CategoryChips({categoryIds, maxCount = Infinity}) {
  const {getCategories} = useCategories();
  const hiddenCount = categoryIds.length - maxCount;

  return (
    <>
      {getCategories(categoryIds)
        .slice(0, maxCount)
        .map(({id, label, icon, color}) => (
          <Chip key={id} label={label} icon={icon} color={color} />
        ))}
      {hiddenCount > 0 && <Chip label={`+${hiddenCount}`} />}
    </>
  );
}
