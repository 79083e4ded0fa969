import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {colors, radii, spacing} from '../../theme';
import {useEntryDisplay} from './useEntryDisplay';

const MEDAL_COLORS = [colors.rankFirst, colors.rankSecond, colors.rankThird];
// The leader stands in the middle.
const ENTRY_INDEXES = [1, 0, 2];
const LEADER_RING_SIZE = 80;
const RING_SIZE = 62;
const RING_INSET = 5;
const MEDAL_SIZE = 22;

export const PODIUM_SIZE = ENTRY_INDEXES.length;

function PodiumEntry({entry}) {
  const {name, pointsText, Container, containerProps} = useEntryDisplay(entry);
  const color = MEDAL_COLORS[entry.rank - 1];
  const size = entry.rank === 1 ? LEADER_RING_SIZE : RING_SIZE;

  return (
    <Container {...containerProps} style={styles.column}>
      <View style={styles.portrait}>
        <View
          style={[
            styles.ring,
            {width: size, height: size, borderColor: color},
          ]}>
          <Avatar
            name={entry.displayName}
            size={size - 2 * RING_INSET}
            color={color}
          />
        </View>
      </View>
      <View style={[styles.medal, {backgroundColor: color}]}>
        <AppText
          variant="caption"
          weight="bold"
          color={colors.onPrimary}
          allowFontScaling={false}>
          {entry.rank}
        </AppText>
      </View>
      <AppText variant="label" isCentered numberOfLines={2}>
        {name}
      </AppText>
      <AppText color={color} isCentered>
        {pointsText}
      </AppText>
    </Container>
  );
}

export function Podium({entries}) {
  return (
    <View style={styles.podium}>
      {ENTRY_INDEXES.map(index =>
        entries[index] ? (
          <PodiumEntry key={index} entry={entries[index]} />
        ) : (
          <View key={index} style={[styles.column, styles.portrait]}>
            <View style={[styles.ring, styles.vacantRing]} />
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  podium: {flexDirection: 'row', gap: spacing.sm, padding: spacing.md},
  column: {flex: 1, alignItems: 'center'},
  portrait: {height: LEADER_RING_SIZE, justifyContent: 'flex-end'},
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
  },
  vacantRing: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderStyle: 'dashed',
    borderColor: colors.divider,
  },
  medal: {
    width: MEDAL_SIZE,
    height: MEDAL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -MEDAL_SIZE / 2,
    marginBottom: spacing.xs,
    borderRadius: radii.round,
  },
});
