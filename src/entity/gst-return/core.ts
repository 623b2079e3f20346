export { readGstReturn, type GstReturn } from './api/readGstReturn';
export type { FilingProblem } from './model/findFilingProblems';
