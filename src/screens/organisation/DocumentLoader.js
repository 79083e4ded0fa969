import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {colors} from '../../theme';

/** Renders `children(document)`, a whole screen, once `query` has a document, and its states until then. */
export function DocumentLoader({title, query, missingTitle, children}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  if (query.data) {
    return children(query.data);
  }
  return (
    <Screen title={title}>
      <QueryView query={query} skeletonShape="panels">
        {() => (
          <EmptyState
            icon="information-outline"
            color={colors.textMuted}
            title={missingTitle ?? t('errors.not-found')}
            actionLabel={t('common.close')}
            onAction={navigation.goBack}
          />
        )}
      </QueryView>
    </Screen>
  );
}
