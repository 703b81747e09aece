import QueryView from './QueryView';
import Screen from './Screen';

/** The loading, error or empty state of `query`, for a screen whose own frame needs the data. */
export default function FallbackScreen({ title, query, empty }) {
  return (
    <Screen title={title}>
      <QueryView query={query} empty={empty}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
