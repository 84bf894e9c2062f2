import { addresses } from './addresses';
import { alarms } from './alarms';
import { ar } from './ar';
import { audit } from './audit';
import { auth } from './auth';
import { common } from './common';
import { csv } from './csv';
import { handover } from './handover';
import { hmi } from './hmi';
import { home } from './home';
import { inbox } from './inbox';
import { invoices } from './invoices';
import { map } from './map';
import { media } from './media';
import { messages } from './messages';
import { organization } from './organization';
import { procedures } from './procedures';
import { profile } from './profile';
import { records } from './records';
import { reports } from './reports';
import { settings } from './settings';
import { sites } from './sites';
import { sources } from './sources';
import { sync } from './sync';
import { tags } from './tags';
import { team } from './team';
import { timeline } from './timeline';
import { triggers } from './triggers';
import { verification } from './verification';
import { work } from './work';

export const LANGUAGES = ['en', 'ar'] as const;

export type Language = (typeof LANGUAGES)[number];

/** One file an area, each with every language. An area's `errors` are keyed by the server's error codes. */
export const STRINGS = {
  addresses,
  alarms,
  audit,
  ar,
  auth,
  common,
  csv,
  handover,
  hmi,
  home,
  inbox,
  invoices,
  media,
  messages,
  procedures,
  profile,
  organization,
  records,
  map,
  reports,
  settings,
  sites,
  sources,
  sync,
  tags,
  team,
  timeline,
  triggers,
  verification,
  work,
};

export type Translations = { [Area in keyof typeof STRINGS]: (typeof STRINGS)[Area]['en'] };
