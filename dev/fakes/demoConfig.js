import packageJson from '../../package.json';

export const DEMO_CONFIG = {
  appVersion: packageJson.version,
  operatorName: 'Tidypin Association',
  operatorEmail: 'privacy@example.org',
};
