/** `impact`: a timer starts or a drag begins. `success`: it stops. `selection`: a tick changes. */
export type HapticFeedback = 'impact' | 'success' | 'selection';

export interface Haptics {
  /** Never throws: a device without a vibrator plays nothing. */
  playFeedback(feedback: HapticFeedback): void;
}
