import {defineCallable} from '../core/defineCallable.js';
import {detachMember} from './detachMember.js';

export const leaveOrganisation = defineCallable({
  handler: ({caller, now}) => detachMember({userId: caller.id, now}),
});
