export interface CalendarTables {
  calendarFeeds: { userId: string; tokenHash: Buffer; createdAt: Date };
}
