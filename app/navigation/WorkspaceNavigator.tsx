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
        component={JobDetailScreen}
        getId={({ params }) => params.jobId}
      />
      <Stack.Screen name="JobEdit" component={JobEditScreen} />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        options={{ gestureEnabled: false, animation: 'fade' }}
      />
      <Stack.Screen
        name="Signature"
        component={SignatureScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="PdfPreview" component={PdfPreviewScreen} />
      <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
      <Stack.Screen name="CloseOutDay" component={CloseOutDayScreen} />
      <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
      <Stack.Screen name="CustomerDetail" component={CustomerDetailScreen} />
      <Stack.Screen name="CustomerEdit" component={CustomerEditScreen} />
      <Stack.Screen name="CustomerImport" component={CustomerImportScreen} />
      <Stack.Screen name="EmployeeEdit" component={EmployeeEditScreen} />
      <Stack.Screen name="ReportEntries" component={ReportEntriesScreen} />
      <Stack.Screen name="CompanyProfile" component={CompanyProfileScreen} />
      <Stack.Screen name="Labels" component={LabelsScreen} />
      <Stack.Screen name="Statuses" component={StatusesScreen} />
      <Stack.Screen name="Reminder" component={ReminderScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Subscription" component={SubscriptionScreen} />
    </Stack.Navigator>
  );
}
