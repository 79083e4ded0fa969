import {setLogLevel} from 'firebase/firestore';
import {onTestFinished} from './jest/onTestFinished';

/** For a test that expects the rules to deny a write, which the SDK logs. */
export function silenceFirestoreLog() {
  setLogLevel('silent');
  onTestFinished(() => setLogLevel('warn'));
}
