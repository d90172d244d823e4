export type SystemSettingsScreen = 'app' | 'location' | 'powerSaving' | 'batteryOptimization';

export interface SystemSettings {
  /** iOS can open only the app's own settings, and does so for every `screen`. */
  open(screen: SystemSettingsScreen): Promise<void>;
}
