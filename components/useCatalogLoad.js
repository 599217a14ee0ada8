import {useCallback, useEffect, useState} from 'react';

import {useStore} from '../data/store/context';

/**
 * Runs the memoized async `load` on mount, after each catalog refresh and on
 * `retry`. `value` is the latest result, and `error` the latest run's failure.
 */
export function useCatalogLoad(load) {
  const refreshCount = useStore((state) => state.catalog.refreshCount);
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState({value: undefined, error: null});

  useEffect(() => {
    let isCurrent = true;
    load().then(
      (value) =>
        isCurrent &&
        setResult((previous) =>
          previous.value === value && !previous.error
            ? previous
            : {value, error: null},
        ),
      (error) => isCurrent && setResult(({value}) => ({value, error})),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, refreshCount, retryCount]);

  const retry = useCallback(() => {
    setResult(({value}) => ({value, error: null}));
    setRetryCount((count) => count + 1);
  }, []);

  return {...result, retry};
}
