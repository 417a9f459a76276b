import administration from './administration.json';
import approvals from './approvals.json';
import attendance from './attendance.json';
import auth from './auth.json';
import common from './common.json';
import dashboard from './dashboard.json';
import diagnostics from './diagnostics.json';
import documents from './documents.json';
import face from './face.json';
import files from './files.json';
import home from './home.json';
import incidents from './incidents.json';
import messaging from './messaging.json';
import more from './more.json';
import notifications from './notifications.json';
import offline from './offline.json';
import payroll from './payroll.json';
import profile from './profile.json';
import roster from './roster.json';
import scheduling from './scheduling.json';
import staffing from './staffing.json';
import timesheets from './timesheets.json';
import tracking from './tracking.json';
import training from './training.json';

export const en = {
  administration,
  approvals,
  attendance,
  auth,
  common,
  dashboard,
  diagnostics,
  documents,
  face,
  files,
  home,
  incidents,
  messaging,
  more,
  notifications,
  offline,
  payroll,
  profile,
  roster,
  scheduling,
  staffing,
  timesheets,
  tracking,
  training,
};
