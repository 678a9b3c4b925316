export interface ReminderContent {
  title: string;
  body: string;
}

/** The end-of-shift reminder. It is scheduled on the phone and never involves the server. */
export interface Reminders {
  /** Shows the system's prompt if it may still be shown. Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Never shows a prompt. */
  hasPermission(): Promise<boolean>;
  openPermissionSettings(): Promise<void>;
  /** Replaces the schedule. `time` is `HH:mm` on the phone's clock. */
  schedule(time: string, includeWeekends: boolean, content: ReminderContent): Promise<void>;
  cancelAll(): Promise<void>;
  /**
   * Calls `listener` once for each tap on a reminder, including the tap that started the app.
   * Returns a function that ends the subscription.
   */
  subscribeToTaps(listener: () => void): () => void;
}
