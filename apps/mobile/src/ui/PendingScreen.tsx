import { QueryView, type QueryState } from './QueryView';
import { Screen } from './Screen';

/** The loading, error or offline state of a screen that cannot render without the data of `query`. */
export function PendingScreen({ title, query }: { title: string; query: QueryState }) {
  return (
    <Screen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
