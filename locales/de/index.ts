import accounts from './accounts.json';
import ai from './ai.json';
import common from './common.json';
import compose from './compose.json';
import consent from './consent.json';
import credits from './credits.json';
import errors from './errors.json';
import mail from './mail.json';
import settings from './settings.json';
import storage from './storage.json';
import todos from './todos.json';
import welcome from './welcome.json';

export const de = {
  accounts,
  ai,
  common,
  compose,
  consent,
  credits,
  errors,
  mail,
  settings,
  storage,
  todos,
  welcome,
};
