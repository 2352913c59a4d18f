export interface LifecycleService {
  isForeground(): boolean;
  onForegroundChange(listener: (isForeground: boolean) => void): void;
}
