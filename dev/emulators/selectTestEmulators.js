// Imported for its side effect, ahead of any module that loads firebase-admin.
import {selectEmulators} from './selectEmulators';
import {getTestPortOffset} from './settings';

selectEmulators(getTestPortOffset());
