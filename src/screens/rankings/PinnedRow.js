import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {selectProfile} from '../../store/sessionSlice';
import {colors} from '../../theme';
import {RankingRow} from './RankingRow';

const UNRANKED_ENTRY = {rank: null, points: 0};

/** The user's own row, above the capture button. `entry` is null at zero points. */
export function PinnedRow({entry, rankingType}) {
  const {t} = useTranslation();
  const profile = useSelector(selectProfile);

  return (
    <View testID="pinned-row" style={styles.row}>
      <RankingRow
        entry={{
          ...(entry ?? UNRANKED_ENTRY),
          userId: profile.id,
          displayName: profile.displayName,
        }}
        hint={!entry && t(`rankings.joinHints.${rankingType}`)}
        isShaded
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.primary},
});
