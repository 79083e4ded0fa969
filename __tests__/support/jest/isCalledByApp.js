import path from 'node:path';
import packageJson from '../../../package.json';

const PROJECT_DIRECTORY = path.join(__dirname, '../../..');

const APP_DIRECTORIES = [
  'src',
  'functions/domain',
  'node_modules/@firebase/auth',
  'node_modules/@firebase/functions',
  ...Object.keys(packageJson.dependencies).map(name => `node_modules/${name}`),
].map(directory => path.join(PROJECT_DIRECTORY, directory, path.sep));

/**
 * Tells whether the caller of the running function `callee` is code that ships to the phone, as
 * opposed to the server code and test code that share its process.
 */
export function isCalledByApp(callee) {
  const {prepareStackTrace, stackTraceLimit} = Error;
  Error.prepareStackTrace = (error, [callSite]) => callSite?.getFileName();
  Error.stackTraceLimit = 1;
  const trace = {};
  Error.captureStackTrace(trace, callee);
  const callerPath = trace.stack ?? '';
  Object.assign(Error, {prepareStackTrace, stackTraceLimit});
  return APP_DIRECTORIES.some(directory => callerPath.startsWith(directory));
}
