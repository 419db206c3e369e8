export interface AdCreative {
  headline: string;
  body: string;
  actionLabel: string;
  /** An app route or an external URL. */
  url: string;
}

export interface AdSlot {
  load(): Promise<AdCreative | null>;
}

export const AD_LOAD_TIMEOUT_MS = 3000;

/** The production slot. No ad service is connected, so it never has a creative. */
export const emptyAdSlot: AdSlot = { load: () => Promise.resolve(null) };
