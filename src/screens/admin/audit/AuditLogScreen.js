import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {QueryList} from '../../../components/QueryList';
import {RowGroup} from '../../../components/RowGroup';
import {Screen} from '../../../components/Screen';
import {SectionHeading} from '../../../components/SectionHeading';
import {useFormatters} from '../../../hooks/useFormatters';
import {usePagedQueryState} from '../../../hooks/usePagedQueryState';
import {useGetAuditLogInfiniteQuery} from '../../../store/adminApi';
import {spacing} from '../../../theme';
import {AuditEntryRow} from './AuditEntryRow';

export function AuditLogScreen() {
  const {t} = useTranslation();
  const {formatDay} = useFormatters();
  const query = usePagedQueryState(useGetAuditLogInfiniteQuery());

  function renderEntry({item: entry, index}) {
    const dayText = formatDay(entry.createdAt);
    const previousEntry = query.data[index - 1];
    const isFirstOfDay =
      !previousEntry || formatDay(previousEntry.createdAt) !== dayText;
    return (
      <View style={styles.entry}>
        {isFirstOfDay && <SectionHeading title={dayText} />}
        <RowGroup>
          <AuditEntryRow entry={entry} />
        </RowGroup>
      </View>
    );
  }

  return (
    <Screen title={t('admin.audit.title')}>
      <QueryList
        query={query}
        renderItem={renderEntry}
        emptyState={{
          icon: 'history',
          title: t('admin.audit.emptyTitle'),
          message: t('admin.audit.emptyHelp'),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  entry: {gap: spacing.md},
});
