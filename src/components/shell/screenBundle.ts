// Every screen except the first. They share one bundle because Metro loads any module that two
// split bundles have in common before the first screen.
export { StrategyChartScreen } from '@/components/chart/StrategyChartScreen';
export { DrillKindScreen } from '@/components/drills/DrillKindScreen';
export { DrillListScreen } from '@/components/drills/DrillListScreen';
export { EquityScreen } from '@/components/equity/EquityScreen';
export { HistoryScreen } from '@/components/history/HistoryScreen';
export { LoggerScreen } from '@/components/logger/LoggerScreen';
export { SessionSetupScreen } from '@/components/practice/SessionSetupScreen';
export { SummaryScreen } from '@/components/practice/SummaryScreen';
export { PresetEditorScreen } from '@/components/presets/PresetEditorScreen';
export { PresetListScreen } from '@/components/presets/PresetListScreen';
export { PrimerScreen } from '@/components/primer/PrimerScreen';
export { ProgressScreen } from '@/components/progress/ProgressScreen';
export { RangePickerScreen } from '@/components/range/RangePickerScreen';
export { SessionReviewScreen } from '@/components/review/SessionReviewScreen';
export { SessionNotesScreen } from '@/components/review/SessionNotesScreen';
export { PreferencesScreen } from '@/components/settings/PreferencesScreen';
export { TableScreen } from '@/components/table/TableScreen';
