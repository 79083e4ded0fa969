import {MissingRecord} from '../../components/MissingRecord';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';

/** Renders `children(document)`, a whole screen, once `query` has a document, and its states until then. */
export function DocumentLoader({title, query, missingTitle, children}) {
  if (query.data) {
    return children(query.data);
  }
  return (
    <Screen title={title}>
      <QueryView query={query} skeletonShape="panels">
        {() => (
          <MissingRecord icon="information-outline" title={missingTitle} />
        )}
      </QueryView>
    </Screen>
  );
}
