export type HapticEvent = 'dragStart' | 'drop' | 'success' | 'error';

export interface Haptics {
  playFeedback(event: HapticEvent): void;
}
