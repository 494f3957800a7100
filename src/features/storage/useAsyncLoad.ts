import {useEffect, useState} from 'react';

export type LoadState<Value> =
  | {readonly status: 'loading' | 'error'; readonly value?: undefined}
  | {readonly status: 'ready'; readonly value: Value};

export type AsyncLoad<Value> = LoadState<Value> & {retry(): void};

/** Runs `load`, which must be memoised, on mount, when it changes and on retry. */
export function useAsyncLoad<Value>(
  load: () => Promise<Value>,
): AsyncLoad<Value> {
  const [state, setState] = useState<LoadState<Value>>({status: 'loading'});
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      value => isCurrent && setState({status: 'ready', value}),
      () => isCurrent && setState({status: 'error'}),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, attemptCount]);

  function retry(): void {
    setState({status: 'loading'});
    setAttemptCount(count => count + 1);
  }

  return {...state, retry};
}
