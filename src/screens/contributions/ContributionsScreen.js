import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {OptionSheet} from '../../components/OptionSheet';
import {Screen} from '../../components/Screen';
import {Tabs} from '../../components/Tabs';
import {ContributionList} from './ContributionList';
import {EntrySheet} from './EntrySheet';
import {
  DEFAULT_SELECTION,
  useContributionEntries,
} from './useContributionEntries';

const SORT_KEYS = ['date', 'category', 'status'];

export function ContributionsScreen() {
  const {t} = useTranslation();
  const [selection, setSelection] = useState(DEFAULT_SELECTION);
  const [isSortSheetVisible, setIsSortSheetVisible] = useState(false);
  const [openEntryId, setOpenEntryId] = useState(null);
  const query = useContributionEntries(selection);
  const openEntry = query.data?.find(entry => entry.id === openEntryId);

  return (
    <Screen
      title={t('common.menu.contributions')}
      headerEnd={
        <IconButton
          icon="sort-variant"
          label={t('contributions.sortBy')}
          onPress={() => setIsSortSheetVisible(true)}
        />
      }>
      <Tabs
        options={[
          {value: null, label: t('contributions.all')},
          {value: 'cleaned', label: t('common.cleaned')},
          {value: 'uncleaned', label: t('common.uncleaned')},
        ]}
        value={selection.status}
        onChange={status => setSelection({...selection, status})}
      />
      <ContributionList
        key={`${selection.status}-${selection.sortKey}`}
        query={query}
        selection={selection}
        onOpenOptions={setOpenEntryId}
      />
      <OptionSheet
        isVisible={isSortSheetVisible}
        title={t('contributions.sortBy')}
        options={SORT_KEYS.map(value => ({
          value,
          label: t(`contributions.sortKeys.${value}`),
        }))}
        value={selection.sortKey}
        onChange={sortKey => setSelection({...selection, sortKey})}
        onDismiss={() => setIsSortSheetVisible(false)}
      />
      {openEntry && (
        <EntrySheet entry={openEntry} onDismiss={() => setOpenEntryId(null)} />
      )}
    </Screen>
  );
}
