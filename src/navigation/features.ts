import { administrationFeature } from '@/features/administration/feature';
import { approvalsFeature } from '@/features/approvals/feature';
import { attendanceFeature } from '@/features/attendance/feature';
import { documentsFeature } from '@/features/documents/feature';
import { dashboardFeature } from '@/features/dashboard/feature';
import type { FeatureDefinition } from '@/features/featureDefinition';
import { filesFeature } from '@/features/files/feature';
import { homeFeature } from '@/features/home/feature';
import { incidentsFeature } from '@/features/incidents/feature';
import { messagingFeature } from '@/features/messaging/feature';
import { moreFeature } from '@/features/more/feature';
import { notificationsFeature } from '@/features/notifications/feature';
import { offlineFeature } from '@/features/offline/feature';
import { payrollFeature } from '@/features/payroll/feature';
import { profileFeature } from '@/features/profile/feature';
import { rosterFeature } from '@/features/roster/feature';
import { schedulingFeature } from '@/features/scheduling/feature';
import { staffingFeature } from '@/features/staffing/feature';
import { timesheetsFeature } from '@/features/timesheets/feature';
import { trackingFeature } from '@/features/tracking/feature';
import { trainingFeature } from '@/features/training/feature';

// prettier-ignore
export const features: readonly FeatureDefinition[] = [
  administrationFeature,
  approvalsFeature,
  attendanceFeature,
  dashboardFeature,
  documentsFeature,
  filesFeature,
  homeFeature,
  incidentsFeature,
  messagingFeature,
  moreFeature,
  notificationsFeature,
  offlineFeature,
  payrollFeature,
  profileFeature,
  rosterFeature,
  schedulingFeature,
  staffingFeature,
  timesheetsFeature,
  trackingFeature,
  trainingFeature,
];
