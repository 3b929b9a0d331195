import { account } from './account';
import { approvals } from './approvals';
import { attachments } from './attachments';
import { audit } from './audit';
import { auth } from './auth';
import { checkIn } from './checkIn';
import { circulars } from './circulars';
import { claims } from './claims';
import { clubAdministration } from './clubAdministration';
import { common } from './common';
import { directory } from './directory';
import { districts } from './districts';
import { entries } from './entries';
import { entryList } from './entryList';
import { eventEditor } from './eventEditor';
import { events } from './events';
import { home } from './home';
import { imports } from './imports';
import { ledger } from './ledger';
import { manage } from './manage';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { payments } from './payments';
import { people } from './people';
import { receipts } from './receipts';
import { records } from './records';
import { refunds } from './refunds';
import { skaters } from './skaters';

export const kn = {
  account,
  approvals,
  attachments,
  audit,
  auth,
  checkIn,
  circulars,
  claims,
  clubAdministration,
  common,
  directory,
  districts,
  entries,
  entryList,
  eventEditor,
  events,
  home,
  imports,
  ledger,
  manage,
  notifications,
  onboarding,
  payments,
  people,
  receipts,
  records,
  refunds,
  skaters,
};
