import type { SessionPorts } from './auth/SessionPorts';
import type { CreateBilling } from './billing/Billing';
import type { DatePicker } from './date-picker/DatePicker';
import type { Haptics } from './haptics/Haptics';
import type { IdentityProviders } from './identity/IdentityProviders';
import type { ImageSource } from './media/ImageSource';
import type { Printer } from './printing/Printer';
import type { Reminders } from './reminders/Reminders';
import type { Sharing } from './sharing/Sharing';

/** What the app takes from the phone. */
export interface DeviceServices extends SessionPorts {
  DatePicker: DatePicker;
  haptics: Haptics;
  imageSource: ImageSource;
  printer: Printer;
  reminders: Reminders;
  sharing: Sharing;
}

/** Everything that an entry point hands to the app. */
export interface Services extends DeviceServices {
  createBilling: CreateBilling;
  identityProviders: IdentityProviders;
}
