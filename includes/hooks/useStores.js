import {createContext, useContext} from 'react';
import {useStore} from 'zustand';

export const StoresContext = createContext(null);

export function useStores() {
  return useContext(StoresContext);
}

export function useAnalysisStore(selector) {
  return useStore(useStores().analysisStore, selector);
}

export function usePendingScanStore(selector) {
  return useStore(useStores().pendingScanStore, selector);
}

export function useSettingsStore(selector) {
  return useStore(useStores().settingsStore, selector);
}
