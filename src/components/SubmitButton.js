import {ActionBanner} from './ActionBanner';
import {Button} from './Button';

/** The button of a useAsyncAction, under that action's error or slow banner. */
export function SubmitButton({action, onPress = action.run, ...buttonProps}) {
  return (
    <>
      <ActionBanner action={action} />
      <Button isLoading={action.isPending} onPress={onPress} {...buttonProps} />
    </>
  );
}
