import type {Messages} from '../messages';
import {auth} from './auth';
import {bills} from './bills';
import {cashbook} from './cashbook';
import {common} from './common';
import {dates} from './dates';
import {dealings} from './dealings';
import {entry} from './entry';
import {home} from './home';
import {items} from './items';
import {ledger} from './ledger';
import {paper} from './paper';
import {parties} from './parties';
import {photos} from './photos';
import {problems} from './problems';
import {server} from './server';
import {settings} from './settings';
import {shop} from './shop';
import {statements} from './statements';
import {tabs} from './tabs';

export const ur: Messages = {
  auth,
  bills,
  cashbook,
  common,
  dates,
  dealings,
  entry,
  home,
  items,
  ledger,
  paper,
  parties,
  photos,
  problems,
  server,
  settings,
  shop,
  statements,
  tabs,
};
