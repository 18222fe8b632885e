import { useSearchParams } from 'wouter';

/** Keeps one of `values` in the query string. `search` carries it over to another path. */
export function useFilterParam<Value extends string>(name: string, values: readonly [Value, ...Value[]]) {
  const [searchParams, setSearchParams] = useSearchParams();
  const value = values.find((candidate) => candidate === searchParams.get(name)) ?? values[0];
  return {
    value,
    search: value === values[0] ? '' : `?${name}=${value}`,
    setValue: (nextValue: Value) => setSearchParams({ [name]: nextValue }, { replace: true }),
  };
}
