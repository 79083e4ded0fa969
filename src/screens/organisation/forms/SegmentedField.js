import {useController} from 'react-hook-form';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {LabelledField} from './LabelledField';

export function SegmentedField({control, name, label, options}) {
  const {field} = useController({control, name});

  return (
    <LabelledField label={label}>
      <SegmentedControl
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </LabelledField>
  );
}
