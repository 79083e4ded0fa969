import {useFormState} from 'react-hook-form';
import {FieldMessage} from '../../components/FieldMessage';

/** ConsentField's error, for the footer: on a small screen the field itself is scrolled out of view. */
export function ConsentError({control}) {
  const {errors} = useFormState({control, name: 'hasConsented'});
  return <FieldMessage error={errors.hasConsented?.message} />;
}
