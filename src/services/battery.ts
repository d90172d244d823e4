export interface BatteryStatus {
  /** 0-100, or null when the device does not report it. */
  levelPercent: number | null;
  isPowerSavingOn: boolean;
  /** True when Android's battery optimisation applies to this app; always false on iOS. */
  isOptimizationOn: boolean;
}

export interface Battery {
  getStatus(): Promise<BatteryStatus>;
}
