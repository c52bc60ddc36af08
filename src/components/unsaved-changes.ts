import { createContext, use, useEffect } from 'react';

export const UnsavedChangesContext = createContext<((hasUnsavedChanges: boolean) => void) | null>(null);

/** While `hasUnsavedChanges`, Settings asks before it leaves the current section. */
export function useUnsavedChanges(hasUnsavedChanges: boolean): void {
  const setHasUnsavedChanges = use(UnsavedChangesContext);
  useEffect(() => {
    setHasUnsavedChanges?.(hasUnsavedChanges);
    return () => setHasUnsavedChanges?.(false);
  }, [hasUnsavedChanges, setHasUnsavedChanges]);
}
