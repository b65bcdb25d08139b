import {useEffect, useId} from 'react';
import {create} from 'zustand';

/** The open sheets, with the one in front last. */
const useOpenSheets = create<{ids: string[]}>(() => ({ids: []}));

export function useIsSheetOpen(): boolean {
  return useOpenSheets(({ids}) => ids.length > 0);
}

/** Counts the caller as an open sheet for as long as it is mounted. */
export function useSheetStack(): {isInFront: boolean} {
  const id = useId();
  useEffect(() => {
    useOpenSheets.setState(({ids}) => ({ids: [...ids, id]}));
    return () =>
      useOpenSheets.setState(({ids}) => ({
        ids: ids.filter(other => other !== id),
      }));
  }, [id]);
  return {isInFront: useOpenSheets(({ids}) => ids.at(-1) === id)};
}
