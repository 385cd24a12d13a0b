import type { VolumeUnit } from '../amounts';
import { formatAmount } from '../format';
import type { Totals } from './rows';

export interface Column {
  head: string;
  cell: (figures: Totals) => string;
}

const column = (head: string, figure: keyof Totals, places: number): Column => ({
  head,
  cell: (figures) => formatAmount(figures[figure], places),
});

/** The preview's and the PDF's figures. With liters chosen, a metric one stands beside each. */
export function reportColumns(unit: VolumeUnit): { distance: Column[]; volume: Column[] } {
  const shown = unit === 'L' ? 2 : 1;
  return {
    distance: [column('Miles', 'miles', 2), column('Kilometers', 'km', 2)].slice(0, shown),
    volume: [column('Gallons', 'gallons', 3), column('Liters', 'liters', 3)].slice(0, shown),
  };
}
