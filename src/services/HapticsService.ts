type HapticPattern = 'tick' | 'impact' | 'success';

export interface HapticsService {
  playPattern(pattern: HapticPattern): void;
}
