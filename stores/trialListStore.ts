import { create } from 'zustand';
import type { TrialFilter } from '../domain/trial';

export type ColumnName = 'A' | 'B';

interface TrialListState {
  filter: TrialFilter;
  searchText: string;
  /** The trials picked for comparison: A, then B. */
  pickedIds: string[];
}

export const useTrialListStore = create<TrialListState>(() => ({
  filter: 'all',
  searchText: '',
  pickedIds: [],
}));

const { getState, setState, getInitialState } = useTrialListStore;

export function setFilter(filter: TrialFilter): void {
  setState({ filter });
}

export function setSearchText(searchText: string): void {
  setState({ searchText });
}

export function hasSelection(state: TrialListState = getState()): boolean {
  return state.pickedIds.length > 0;
}

/** Unpicks a picked trial. A third pick replaces B. */
export function togglePick(trialId: string): void {
  setState(({ pickedIds }) => ({
    pickedIds: pickedIds.includes(trialId)
      ? pickedIds.filter(id => id !== trialId)
      : [...pickedIds.slice(0, 1), trialId],
  }));
}

export function clearSelection(): void {
  setState({ pickedIds: [] });
}

export function resetTrialList(): void {
  setState(getInitialState());
}

/** Re-renders the caller only when the column of `trialId` changes. */
export function usePickedColumn(trialId: string): ColumnName | null {
  return useTrialListStore(({ pickedIds }) => {
    if (pickedIds[0] === trialId) {
      return 'A';
    }
    return pickedIds[1] === trialId ? 'B' : null;
  });
}
