import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {spacing} from '../../../theme';
import {TerritoryLayerMap} from '../layerMap/TerritoryLayerMap';
import {BinList} from './BinList';

export function BinsTab({organisation}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [viewName, setViewName] = useState('list');

  const editBin = bin => navigation.navigate('BinForm', {binId: bin.id});

  return (
    <>
      <SegmentedControl
        label={t('organisation.tabs.bins')}
        options={[
          {value: 'list', label: t('organisation.bins.list')},
          {value: 'map', label: t('organisation.bins.map')},
        ]}
        value={viewName}
        onChange={setViewName}
        style={styles.switcher}
      />
      {viewName === 'list' ? (
        <BinList orgId={organisation.id} onSelect={editBin} />
      ) : (
        <TerritoryLayerMap
          layer="organisationBins"
          organisation={organisation}
          onSelect={editBin}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  switcher: {marginHorizontal: spacing.lg, marginTop: spacing.md},
});
