import {httpsCallable} from 'firebase/functions';

export async function callFunction(
  {functions},
  functionName,
  input = {},
  options,
) {
  // The SDK encodes undefined as null, which an optional field's schema refuses.
  const definedEntries = Object.entries(input).filter(
    ([, value]) => value !== undefined,
  );
  const result = await httpsCallable(
    functions,
    functionName,
    options,
  )(Object.fromEntries(definedEntries));
  return result.data;
}
