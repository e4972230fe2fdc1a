export interface PlatformTables {
  writeReceipts: { userId: string; clientId: string; resourceId: string | null; createdAt: number };
  rateWindows: { key: string; used: number; resetsAt: number };
}
