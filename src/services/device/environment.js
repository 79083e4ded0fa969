import Config from 'react-native-config';

/** Returns the `.env` values of variableNames, or throws an error that names the missing ones. */
export function requireEnvironment(variableNames) {
  const entries = variableNames.map(name => [name, Config[name]?.trim()]);
  const missingNames = entries
    .filter(([, value]) => !value)
    .map(([name]) => name);
  if (missingNames.length > 0) {
    throw new Error(
      `.env has no value for ${missingNames.join(', ')}. See .env.example, then rebuild the app.`,
    );
  }
  return Object.fromEntries(entries);
}
