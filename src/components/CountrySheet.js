import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {searchCountries} from '../i18n/countries';
import {colors, spacing} from '../theme';
import {AppText} from './AppText';
import {RadioRow} from './RadioRow';
import {Sheet} from './Sheet';
import {TextField} from './TextField';

function CountryList({value, onSelect}) {
  const {t, i18n} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const countries = useMemo(
    () => searchCountries(searchText, i18n.language),
    [searchText, i18n.language],
  );

  return (
    <>
      <View style={styles.search}>
        <TextField
          label={t('common.search')}
          value={searchText}
          onChangeText={setSearchText}
          autoCorrect={false}
          returnKeyType="search"
          autoFocus
        />
      </View>
      <FlashList
        data={countries}
        keyExtractor={country => country.countryCode}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        renderItem={({item}) => (
          <RadioRow
            title={item.name}
            isSelected={item.countryCode === value}
            onPress={() => onSelect(item.countryCode)}
          />
        )}
        ListEmptyComponent={
          <AppText color={colors.textMuted} isCentered style={styles.empty}>
            {t('common.noCountryFound')}
          </AppText>
        }
      />
    </>
  );
}

export function CountrySheet({isVisible, onDismiss, value, onChange}) {
  const {t} = useTranslation();

  function handleSelect(countryCode) {
    onDismiss();
    onChange(countryCode);
  }

  return (
    <Sheet
      isVisible={isVisible}
      onDismiss={onDismiss}
      title={t('common.country')}
      isFullHeight>
      <CountryList value={value} onSelect={handleSelect} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  empty: {padding: spacing.xl},
});
