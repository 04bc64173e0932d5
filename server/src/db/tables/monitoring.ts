export interface MonitoringTables {}
