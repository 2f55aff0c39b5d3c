export interface Quota {
  /** The most records that one account can have open at once. */
  openLimit?: number;
  /** The most records that one account can create on a calendar day in Seoul. */
  dailyLimit: number;
}

export const QUOTAS = {
  share_post: { openLimit: 50, dailyLimit: 100 },
  sale_listing: { openLimit: 50, dailyLimit: 100 },
  pickup_request: { openLimit: 30, dailyLimit: 60 },
  carry_out: { openLimit: 5, dailyLimit: 10 },
  clothes_pickup: { openLimit: 5, dailyLimit: 10 },
  donation: { openLimit: 5, dailyLimit: 10 },
  construction_report: { openLimit: 5, dailyLimit: 10 },
  support_ticket: { openLimit: 5, dailyLimit: 10 },
  disposal_plan: { dailyLimit: 100 },
  photo: { dailyLimit: 600 },
  content_report: { dailyLimit: 20 },
  chat_message: { dailyLimit: 1000 },
  data_export: { dailyLimit: 3 },
} satisfies Record<string, Quota>;
export type QuotaName = keyof typeof QUOTAS;
