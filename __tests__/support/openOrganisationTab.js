import {pressControl} from './controls';
import {renderApp} from './renderApp';

export async function openOrganisationTab(member, tabName, options) {
  const app = await renderApp({
    user: member,
    route: 'Organisation',
    ...options,
  });
  await pressControl('tab', tabName);
  return app;
}
