import type {Messages} from '../messages';
import {auth} from './auth';
import {common} from './common';
import {dates} from './dates';
import {dealings} from './dealings';
import {home} from './home';
import {ledger} from './ledger';
import {parties} from './parties';
import {photos} from './photos';
import {problems} from './problems';
import {server} from './server';
import {settings} from './settings';
import {shop} from './shop';
import {tabs} from './tabs';

export const ur: Messages = {
  auth,
  common,
  dates,
  dealings,
  home,
  ledger,
  parties,
  photos,
  problems,
  server,
  settings,
  shop,
  tabs,
};
