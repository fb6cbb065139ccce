import { formatSigned } from './formatting';
import { SCORE_FIELDS } from './scores';
import { SETUP_FIELDS } from './setupFields';
import type { Trial, TrialScores, TrialSetup } from './trial';

export interface ComparisonRow {
  label: string;
  /** Formatted as entered; '' when blank or not scored. */
  valueA: string;
  valueB: string;
  isDifferent: boolean;
  /** The signed difference B − A, for rows with a number in both columns. */
  difference: string | null;
}

export function compareSetups(a: TrialSetup, b: TrialSetup): ComparisonRow[] {
  return SETUP_FIELDS.map(field => {
    const valueA = field.format(a);
    const valueB = field.format(b);
    const isEquivalent = field.isEquivalent?.(a, b) ?? valueA === valueB;
    return {
      label: field.label,
      valueA,
      valueB,
      isDifferent: !isEquivalent,
      difference: field.formatDifference?.(a, b) ?? null,
    };
  });
}

export function compareScores(a: TrialScores, b: TrialScores): ComparisonRow[] {
  return SCORE_FIELDS.map(({ key, label }) => {
    const scoreA = a[key];
    const scoreB = b[key];
    const hasBothScores = scoreA !== null && scoreB !== null;
    return {
      label,
      valueA: String(scoreA ?? ''),
      valueB: String(scoreB ?? ''),
      isDifferent: scoreA !== scoreB,
      difference: hasBothScores ? formatSigned(scoreB - scoreA) : null,
    };
  });
}

/** Returns the row as one phrase for a screen reader. */
export function describeComparisonRow(row: ComparisonRow): string {
  const valueA = row.valueA || 'not noted';
  const valueB = row.valueB || 'not noted';
  const values = `${row.label}: A ${valueA}, B ${valueB}`;
  if (!row.isDifferent) {
    return `${values}, same`;
  }
  return row.difference === null
    ? `${values}, different`
    : `${values}, differs by ${row.difference}`;
}

export function sortOldestFirst(first: Trial, second: Trial): [Trial, Trial] {
  return first.sequence < second.sequence ? [first, second] : [second, first];
}
