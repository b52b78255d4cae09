export interface DeviceLocale {
  /** BCP 47 tags, most wanted first. */
  tags: string[];
  /** The region's currency, where the platform knows it. */
  currency: string | null;
}
