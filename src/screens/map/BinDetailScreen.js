import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {BinMarker} from '../../components/BinMarker';
import {Card} from '../../components/Card';
import {CategoryChips} from '../../components/CategoryChips';
import {Chip, ChipRow} from '../../components/Chip';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {useDocumentQueryState} from '../../hooks/useDocumentQueryState';
import {useGetBinQuery} from '../../store/mapApi';
import {colors} from '../../theme';
import {BIN_ICONS} from '../../utils/mapIcons';
import {DetailHeading} from './detail/DetailHeading';
import {EditButton} from './detail/EditButton';
import {LocationCard} from './detail/LocationCard';
import {MissingState} from './detail/MissingState';

function BinContent({bin, onRefresh}) {
  const {t} = useTranslation();
  const color = bin.active ? colors.primary : colors.textMuted;

  return (
    <ScrollContent onRefresh={onRefresh}>
      <DetailHeading
        icon={BIN_ICONS[bin.kind]}
        color={color}
        title={t(`map.binKinds.${bin.kind}`)}>
        <Chip
          isOutlined
          color={color}
          label={bin.active ? t('map.active') : t('map.inactive')}
        />
      </DetailHeading>
      <Card title={t('map.bins.accepts')}>
        <ChipRow>
          <CategoryChips categoryIds={bin.categoryIds} />
        </ChipRow>
        {Boolean(bin.note) && <AppText selectable>{bin.note}</AppText>}
      </Card>
      <LocationCard position={bin}>
        <BinMarker bin={bin} />
      </LocationCard>
    </ScrollContent>
  );
}

export function BinDetailScreen({navigation, route}) {
  const {t} = useTranslation();
  const {binId} = route.params;
  const query = useDocumentQueryState(useGetBinQuery(binId), 'bins', binId);

  return (
    <Screen
      title={t('map.bins.title')}
      headerEnd={
        query.data && (
          <EditButton
            orgId={query.data.orgId}
            onPress={() => navigation.navigate('BinForm', {binId})}
          />
        )
      }>
      <QueryView query={query} skeletonShape="panels">
        {bin =>
          bin ? (
            <BinContent bin={bin} onRefresh={query.refetch} />
          ) : (
            <MissingState
              title={t('map.missing.bin')}
              message={t('map.missing.help')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
