import {useEffect, useState} from 'react';

type Loader<Value> = () => Promise<Value>;

/**
 * Calls `loadValue` whenever its identity changes, and returns undefined until that call resolves.
 * `loadValue` must not reject.
 */
export function useAsyncValue<Value>(
  loadValue: Loader<Value>,
): Value | undefined {
  const [result, setResult] = useState<{loader: Loader<Value>; value: Value}>();

  useEffect(() => {
    let isCurrent = true;
    loadValue().then(value => {
      if (isCurrent) {
        setResult({loader: loadValue, value});
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [loadValue]);

  return result?.loader === loadValue ? result.value : undefined;
}
