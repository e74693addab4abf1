import { useStore } from 'zustand';

import { isReportOpen, type ReportsState } from '../store/reportsStore';
import { useAppStore } from './useAppStore';

export function useReports<Value>(selector: (state: ReportsState) => Value): Value {
  return useStore(useAppStore().reports, selector);
}

export function useOpenReportCount(): number {
  return useReports(({ reports }) => reports.filter(isReportOpen).length);
}
