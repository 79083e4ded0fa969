import {ApplicationScreen} from './application/ApplicationScreen';
import {BinFormScreen} from './bins/BinFormScreen';
import {IncidentFormScreen} from './incidents/IncidentFormScreen';
import {MembersScreen} from './members/MembersScreen';
import {OrganisationScreen} from './OrganisationScreen';
import {HotspotsScreen} from './territory/HotspotsScreen';

export const organisationRoutes = [
  {name: 'Organisation', component: OrganisationScreen},
  {name: 'OrganisationApplication', component: ApplicationScreen},
  {name: 'OrganisationMembers', component: MembersScreen},
  {name: 'TerritoryHotspots', component: HotspotsScreen},
  {name: 'BinForm', component: BinFormScreen},
  {name: 'IncidentForm', component: IncidentFormScreen},
];
