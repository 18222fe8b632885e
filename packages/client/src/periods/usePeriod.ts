import { useState } from 'react';
import { usePresentation } from '../presentation';
import { getPresetRange, limitRange, setRangeBound, type DateRange, type PeriodPreset } from './dateRanges';

export function usePeriod(presets: readonly PeriodPreset[], initialPreset: PeriodPreset) {
  const { t, today } = usePresentation();
  const [choice, setChoice] = useState<PeriodPreset | DateRange>(initialPreset);
  const range = typeof choice === 'string' ? getPresetRange(choice, today) : choice;
  return {
    range,
    preset: typeof choice === 'string' ? choice : ('custom' as const),
    options: [...presets, 'custom' as const].map((value) => ({ value, label: t(`ui.period.${value}`) })),
    maxDate: today,
    setPreset: (preset: PeriodPreset | 'custom') => setChoice(preset === 'custom' ? limitRange(range, today) : preset),
    setFrom: (date: string) => setChoice(setRangeBound(range, 'from', date)),
    setTo: (date: string) => setChoice(setRangeBound(range, 'to', date)),
  };
}

export type Period = ReturnType<typeof usePeriod>;
