import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {v4 as createUuid} from 'uuid';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';
import {useSnackbar} from '../../../hooks/useSnackbar';

/**
 * The form of a new or stored bin or incident. `defaultValues` names its fields besides `position`,
 * and `saveDocument({id, lat, lon, ...fields})` stores it.
 */
export function useDocumentForm({
  storedDocument,
  defaultValues,
  saveDocument,
  savedMessage,
}) {
  const showSnackbar = useSnackbar();
  // A retry must write the same document.
  const [id] = useState(() => storedDocument?.id ?? createUuid());
  const form = useForm({
    mode: 'onChange',
    defaultValues,
    // A refreshed document updates only the fields that the user has not changed.
    values: storedDocument && {
      ...Object.fromEntries(
        Object.keys(defaultValues).map(name => [name, storedDocument[name]]),
      ),
      position: {lat: storedDocument.lat, lon: storedDocument.lon},
    },
    resetOptions: {keepDirtyValues: true},
  });
  const closeScreen = useDiscardGuard(form.formState.isDirty);

  function closeWithMessage(message) {
    showSnackbar(message);
    closeScreen();
  }

  const saveAction = useAsyncAction(async ({position, note, ...fields}) => {
    await saveDocument({id, ...fields, ...position, note: note.trim()});
    closeWithMessage(savedMessage);
  });

  return {form, saveAction, closeWithMessage};
}
