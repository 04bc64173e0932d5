export interface QualificationTables {}
