import type { ReportTable } from '~/entity/report/core';

export type GstTable = ReportTable<
  | 'b2b'
  | 'b2cl'
  | 'b2cs'
  | 'cdnr'
  | 'cdnur'
  | 'exemp'
  | 'hsn(b2b)'
  | 'hsn(b2c)'
  | 'docs'
  | 'sales-register'
>;
