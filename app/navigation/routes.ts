import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LimitReason } from '@/models/plans';

export type MainTabParams = {
  Jobs: undefined;
  Customers: undefined;
  Team: undefined;
  Reports: undefined;
  Settings: undefined;
};

export type JobTabName = 'Overview' | 'Tasks' | 'Materials' | 'Time' | 'Trips' | 'Photos' | 'Notes';

export type JobTabParams = Record<JobTabName, undefined>;

export type StackParams = {
  SignIn: undefined;
  WorkspaceSetup: undefined;
  MembershipEnded: undefined;

  Main: NavigatorScreenParams<MainTabParams> | undefined;
  /** `screen` selects the tab to open. */
  JobDetail: { jobId: string; screen?: JobTabName };
  JobEdit: { jobId?: string; customerId?: string } | undefined;
  PhotoViewer: { jobId: string; photoId: string };
  Signature: { jobId: string };
  PdfPreview: { jobId: string };
  RecentlyDeleted: undefined;
  CloseOutDay: undefined;
  SyncStatus: undefined;

  CustomerDetail: { customerId: string };
  CustomerEdit: { customerId?: string } | undefined;
  CustomerImport: undefined;
  EmployeeEdit: { memberId?: string } | undefined;
  ReportEntries: {
    startDate: string;
    endDate: string;
    memberId?: string;
    jobId?: string;
    vehicleId?: string;
  };

  CompanyProfile: undefined;
  Labels: undefined;
  Statuses: undefined;
  Reminder: undefined;
  DeleteAccount: undefined;
  /** `reason` is the limit that opened the screen. */
  Subscription: { reason?: LimitReason } | undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
