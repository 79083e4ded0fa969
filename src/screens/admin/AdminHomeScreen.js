import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {useQueryState} from '../../hooks/useQueryState';
import {useGetAdminOverviewQuery} from '../../store/adminApi';
import {colors, spacing} from '../../theme';
import {AuditEntryRow} from './audit/AuditEntryRow';
import {QueueTile} from './QueueTile';

export function AdminHomeScreen({navigation}) {
  const {t} = useTranslation();
  const query = useQueryState(useGetAdminOverviewQuery());

  return (
    <Screen title={t('common.menu.admin')}>
      <QueryView query={query} skeletonShape="panels">
        {({applicationCount, flagCount, recentEntries}) => (
          <ScrollContent onRefresh={query.refetch}>
            <View style={styles.tiles}>
              <QueueTile
                icon="check-decagram-outline"
                color={colors.secondary}
                title={t('admin.home.verifications')}
                count={applicationCount}
                onPress={() => navigation.navigate('AdminOrganisations')}
              />
              <QueueTile
                icon="flag-outline"
                color={colors.warning}
                title={t('admin.home.flags')}
                count={flagCount}
                onPress={() => navigation.navigate('ModerationQueue')}
              />
            </View>
            <RowGroup title={t('admin.home.manage')}>
              <ListRow
                start={<IconTile icon="account-multiple-outline" />}
                title={t('admin.users.title')}
                description={t('admin.home.usersHelp')}
                onPress={() => navigation.navigate('AdminUsers')}
              />
              <ListRow
                start={<IconTile icon="shape-outline" />}
                title={t('admin.categories.title')}
                description={t('admin.home.categoriesHelp')}
                onPress={() => navigation.navigate('AdminCategories')}
              />
              <ListRow
                start={<IconTile icon="trophy-outline" />}
                title={t('admin.competitions.title')}
                description={t('admin.home.competitionsHelp')}
                onPress={() => navigation.navigate('AdminCompetitions')}
              />
              <ListRow
                start={<IconTile icon="history" />}
                title={t('admin.audit.title')}
                description={t('admin.home.auditHelp')}
                onPress={() => navigation.navigate('AuditLog')}
              />
            </RowGroup>
            {recentEntries.length > 0 && (
              <RowGroup title={t('admin.home.recent')}>
                {recentEntries.map(entry => (
                  <AuditEntryRow key={entry.id} entry={entry} isTimeRelative />
                ))}
              </RowGroup>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
});
