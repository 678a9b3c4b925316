import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CloseOutDayScreen } from '@/app/close-out/CloseOutDayScreen';
import { CustomerDetailScreen } from '@/app/customers/CustomerDetailScreen';
import { CustomerEditScreen } from '@/app/customers/CustomerEditScreen';
import { CustomerImportScreen } from '@/app/customers/CustomerImportScreen';
import { RecentlyDeletedScreen } from '@/app/jobs/deleted/RecentlyDeletedScreen';
import { JobDetailScreen } from '@/app/jobs/detail/JobDetailScreen';
import { JobEditScreen } from '@/app/jobs/edit/JobEditScreen';
import { PhotoViewerScreen } from '@/app/jobs/photos/PhotoViewerScreen';
import { usePhotoRecovery } from '@/app/jobs/photos/usePhotoRecovery';
import { PdfPreviewScreen } from '@/app/jobs/print/PdfPreviewScreen';
import { SignatureScreen } from '@/app/jobs/signature/SignatureScreen';
import { ReportEntriesScreen } from '@/app/reports/ReportEntriesScreen';
import { CompanyProfileScreen } from '@/app/settings/CompanyProfileScreen';
import { DeleteAccountScreen } from '@/app/settings/DeleteAccountScreen';
import { LabelsScreen } from '@/app/settings/LabelsScreen';
import { ReminderScreen } from '@/app/settings/ReminderScreen';
import { StatusesScreen } from '@/app/settings/StatusesScreen';
import { useReminderLifecycle } from '@/app/settings/useReminderLifecycle';
import { SubscriptionScreen } from '@/app/subscription/SubscriptionScreen';
import { useLimitRefusalPrompt } from '@/app/subscription/useLimitRefusalPrompt';
import { SyncStatusScreen } from '@/app/sync/SyncStatusScreen';
import { EmployeeEditScreen } from '@/app/team/EmployeeEditScreen';

import { MainTabs } from './MainTabs';
import type { StackParams } from './routes';

const Stack = createNativeStackNavigator<StackParams>();

export function WorkspaceNavigator(): ReactElement {
  useReminderLifecycle();
  useLimitRefusalPrompt();
  usePhotoRecovery();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Main" component={MainTabs} />
      <Stack.Screen
        name="JobDetail"
        getComponent={() => JobDetailScreen}
        getId={({ params }) => params.jobId}
      />
      <Stack.Screen name="JobEdit" getComponent={() => JobEditScreen} />
      <Stack.Screen
        name="PhotoViewer"
        getComponent={() => PhotoViewerScreen}
        options={{ gestureEnabled: false, animation: 'fade' }}
      />
      <Stack.Screen
        name="Signature"
        getComponent={() => SignatureScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="PdfPreview" getComponent={() => PdfPreviewScreen} />
      <Stack.Screen name="RecentlyDeleted" getComponent={() => RecentlyDeletedScreen} />
      <Stack.Screen name="CloseOutDay" getComponent={() => CloseOutDayScreen} />
      <Stack.Screen name="SyncStatus" getComponent={() => SyncStatusScreen} />
      <Stack.Screen name="CustomerDetail" getComponent={() => CustomerDetailScreen} />
      <Stack.Screen name="CustomerEdit" getComponent={() => CustomerEditScreen} />
      <Stack.Screen name="CustomerImport" getComponent={() => CustomerImportScreen} />
      <Stack.Screen name="EmployeeEdit" getComponent={() => EmployeeEditScreen} />
      <Stack.Screen name="ReportEntries" getComponent={() => ReportEntriesScreen} />
      <Stack.Screen name="CompanyProfile" getComponent={() => CompanyProfileScreen} />
      <Stack.Screen name="Labels" getComponent={() => LabelsScreen} />
      <Stack.Screen name="Statuses" getComponent={() => StatusesScreen} />
      <Stack.Screen name="Reminder" getComponent={() => ReminderScreen} />
      <Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
      <Stack.Screen name="Subscription" getComponent={() => SubscriptionScreen} />
    </Stack.Navigator>
  );
}
