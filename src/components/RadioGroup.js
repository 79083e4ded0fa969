import {RadioRow} from './RadioRow';
import {RowGroup} from './RowGroup';

/** `options` is a list of `{value, label, description?, icon?, iconColor?}`. */
export function RadioGroup({title, options, value, onChange}) {
  return (
    <RowGroup title={title} role="radiogroup">
      {options.map(({value: optionValue, label, ...rowProps}) => (
        <RadioRow
          key={optionValue}
          {...rowProps}
          title={label}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </RowGroup>
  );
}
