import admin from './admin.json';
import auth from './auth.json';
import binImport from './binImport.json';
import chat from './chat.json';
import common from './common.json';
import contributions from './contributions.json';
import errors from './errors.json';
import legal from './legal.json';
import map from './map.json';
import notifications from './notifications.json';
import organisation from './organisation.json';
import rankings from './rankings.json';
import report from './report.json';
import settings from './settings.json';
import statistics from './statistics.json';

export default {
  admin,
  auth,
  binImport,
  chat,
  common,
  contributions,
  errors,
  legal,
  map,
  notifications,
  organisation,
  rankings,
  report,
  settings,
  statistics,
};
