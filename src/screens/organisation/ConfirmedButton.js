import {SubmitButton} from '../../components/SubmitButton';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useConfirm} from '../../hooks/useConfirm';

/** A button that asks `question`, the options of useConfirm, before it runs the async `perform`. */
export function ConfirmedButton({question, perform, ...buttonProps}) {
  const confirm = useConfirm();
  const action = useAsyncAction(perform);

  async function handlePress() {
    if (await confirm({icon: buttonProps.icon, ...question})) {
      await action.run();
    }
  }

  return (
    <SubmitButton
      variant="neutral"
      action={action}
      onPress={handlePress}
      {...buttonProps}
    />
  );
}
