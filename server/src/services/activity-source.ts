/** How one domain's records appear on Home and in Activity. */
export interface ActivitySource {
  /**
   * Selects the records of `:userId` with the columns id, status, "isActive", "pendingAction",
   * title, "itemCount", date, "amountKrw" and "createdAt", with the deadlines at `:now` applied.
   */
  selectSql: string;
  /** True when `selectSql` also has the column "englishTitle". */
  hasEnglishTitle?: boolean;
  /** True when `selectSql` also has the column "deadlineAt", at which the app refetches the row. */
  hasDeadline?: boolean;
  /** Values for further named parameters in `selectSql`. The names must be unique across sources. */
  getParameters?: (now: Date) => Record<string, unknown>;
}
