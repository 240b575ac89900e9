import { useContext } from 'react';
import { useStore, type ExtractState } from 'zustand';
import type { Column } from '@/context/columns/columnsStore';
import type { Stores } from '@/context/stores';
import { StoresContext } from '@/context/StoresProvider';

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores needs a StoresProvider above it.');
  return stores;
}

type Selector<Name extends keyof Stores, T> = (state: ExtractState<Stores[Name]>) => T;

export const useSettings = <T>(select: Selector<'settings', T>) => useStore(useStores().settings, select);
export const useCatalog = <T>(select: Selector<'catalog', T>) => useStore(useStores().catalog, select);
export const useCoverage = <T>(select: Selector<'coverage', T>) => useStore(useStores().coverage, select);
export const useFavorites = <T>(select: Selector<'favorites', T>) => useStore(useStores().favorites, select);
export const useRecents = () => useStore(useStores().recents, ({ recents }) => recents);

export const useColumn = <T>(index: number, select: (column: Column) => T) =>
  useStore(useStores().columns, ({ columns }) => select(columns[index]));
