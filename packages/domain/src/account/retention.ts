/** How long what expires is kept, as the privacy screen states it. */
export const DAYS_KEPT = {
  /** From the end of the notice's event. */
  notices: 90,
  usage: 90,
} as const;
