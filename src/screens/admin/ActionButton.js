import {SubmitButton} from '../../components/SubmitButton';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useConfirm} from '../../hooks/useConfirm';

/** Runs `perform` and shows its state. `confirmation` holds the options of a question asked first. */
export function ActionButton({perform, confirmation, ...buttonProps}) {
  const confirm = useConfirm();
  const action = useAsyncAction(perform);
  const {icon, label} = buttonProps;

  async function handlePress() {
    if (
      !confirmation ||
      (await confirm({icon, confirmLabel: label, ...confirmation}))
    ) {
      await action.run();
    }
  }

  return (
    <SubmitButton
      action={action}
      variant="neutral"
      onPress={handlePress}
      {...buttonProps}
    />
  );
}
