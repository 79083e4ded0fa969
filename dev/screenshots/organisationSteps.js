import {createOrganisationMember} from '../../__tests__/support/organisations';
import {DEMO_ACCOUNTS} from '../seed/demoAccounts';

// Lyon, where the demo data has nothing.
const EMPTY_TERRITORY_BBOX = [4.77, 45.72, 4.91, 45.79];

export const MEMBER = {account: DEMO_ACCOUNTS.authority, route: 'Organisation'};

/** Returns the scenario fields of a new organisation, which addData(member) can fill. */
export function defineOrganisation(fields, addData) {
  return {
    route: 'Organisation',
    async prepare() {
      const account = await createOrganisationMember({
        name: 'Confluence District',
        territoryBBox: EMPTY_TERRITORY_BBOX,
        ...fields,
      });
      await addData?.(account);
      return {account};
    },
  };
}

/** Returns steps that press each `[role, name]` in turn. */
export function pressEach(...controls) {
  return async ({press}) => {
    for (const control of controls) {
      await press(...control);
    }
  };
}

/** Returns a scenario that opens `tab` after the device has entered a state. */
export function defineTabState(name, tab, device, fields) {
  return {
    name,
    ...MEMBER,
    ...fields,
    async steps({press, setDevice}) {
      await setDevice(device);
      await press(...tab);
    },
  };
}
