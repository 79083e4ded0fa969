import {MAX_USER_SEARCH_LENGTH} from '@tidypin/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {QueryList} from '../../../components/QueryList';
import {Screen} from '../../../components/Screen';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {TextField} from '../../../components/TextField';
import {useDebouncedValue} from '../../../hooks/useDebouncedValue';
import {usePagedQueryState} from '../../../hooks/usePagedQueryState';
import {useSearchUsersInfiniteQuery} from '../../../store/adminApi';
import {spacing} from '../../../theme';
import {UserRow} from './UserRow';

const SEARCH_DELAY_MS = 350;
const FILTERS = ['all', 'admins', 'suspended'];

export function UserSearchScreen({navigation}) {
  const {t} = useTranslation();
  const [inputText, setInputText] = useState('');
  const [filter, setFilter] = useState('all');
  const searchText = useDebouncedValue(inputText.trim(), SEARCH_DELAY_MS);
  const query = usePagedQueryState(
    useSearchUsersInfiniteQuery({searchText, filter}),
  );

  return (
    <Screen title={t('admin.users.title')}>
      <View style={styles.search}>
        <TextField
          label={t('admin.users.search')}
          value={inputText}
          onChangeText={setInputText}
          maxLength={MAX_USER_SEARCH_LENGTH}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="search"
        />
        <SegmentedControl
          label={t('admin.users.title')}
          options={FILTERS.map(value => ({
            value,
            label: t(`admin.users.filters.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <QueryList
        key={`${filter}/${searchText}`}
        query={query}
        renderItem={({item}) => (
          <UserRow
            user={item}
            onPress={() => navigation.navigate('AdminUser', {userId: item.id})}
          />
        )}
        keyboardDismissMode="on-drag"
        emptyState={{
          icon: 'account-search-outline',
          title: t('admin.users.emptyTitle'),
          message: searchText && t('admin.users.emptyHelp'),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
