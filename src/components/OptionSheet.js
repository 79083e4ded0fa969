import {RadioGroup} from './RadioGroup';
import {Sheet} from './Sheet';

/** A sheet that closes when the user picks one of RadioGroup's `options`. */
export function OptionSheet({options, value, onChange, ...sheetProps}) {
  function handleChange(selectedValue) {
    sheetProps.onDismiss();
    onChange(selectedValue);
  }

  return (
    <Sheet {...sheetProps}>
      <RadioGroup options={options} value={value} onChange={handleChange} />
    </Sheet>
  );
}
