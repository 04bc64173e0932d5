export interface Maps {}
