import alerts from './alerts.json';
import assets from './assets.json';
import chat from './chat.json';
import clients from './clients.json';
import composer from './composer.json';
import core from './core.json';
import dashboards from './dashboards.json';
import home from './home.json';
import hr from './hr.json';
import imports from './imports.json';
import inbox from './inbox.json';
import members from './members.json';
import operations from './operations.json';
import renewals from './renewals.json';
import reports from './reports.json';
import sales from './sales.json';
import search from './search.json';
import settings from './settings.json';
import thread from './thread.json';
import ticket from './ticket.json';
import time from './time.json';
import vault from './vault.json';
import workspace from './workspace.json';

// Each area's strings sit under its file name, such as `inbox.title`. Those of core.json are top-level.
export const en = {
  ...core,
  alerts,
  assets,
  chat,
  clients,
  composer,
  dashboards,
  home,
  hr,
  imports,
  inbox,
  members,
  operations,
  renewals,
  reports,
  sales,
  search,
  settings,
  thread,
  ticket,
  time,
  vault,
  workspace,
};
