export interface ProposalTables {}
