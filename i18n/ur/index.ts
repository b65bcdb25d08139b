import type {Messages} from '../messages';
import {auth} from './auth';
import {bills} from './bills';
import {cashbook} from './cashbook';
import {common} from './common';
import {dates} from './dates';
import {dealings} from './dealings';
import {desktop} from './desktop';
import {entry} from './entry';
import {home} from './home';
import {items} from './items';
import {ledger} from './ledger';
import {linking} from './linking';
import {paper} from './paper';
import {parties} from './parties';
import {photos} from './photos';
import {printing} from './printing';
import {problems} from './problems';
import {reports} from './reports';
import {scanner} from './scanner';
import {search} from './search';
import {server} from './server';
import {settings} from './settings';
import {shop} from './shop';
import {staff} from './staff';
import {statements} from './statements';
import {sync} from './sync';
import {tabs} from './tabs';
import {voice} from './voice';

export const ur: Messages = {
  auth,
  bills,
  cashbook,
  common,
  dates,
  dealings,
  desktop,
  entry,
  home,
  items,
  ledger,
  linking,
  paper,
  parties,
  photos,
  printing,
  problems,
  reports,
  scanner,
  search,
  server,
  settings,
  shop,
  staff,
  statements,
  sync,
  tabs,
  voice,
};
