import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {useWrappableEmail} from '../../hooks/useWrappableEmail';
import {selectEmail} from '../../store/sessionSlice';
import {colors} from '../../theme';

export function AccountSummary({displayName}) {
  const email = useWrappableEmail(useSelector(selectEmail));
  const isLargeText = useIsLargeText();

  return (
    <Card style={styles.card}>
      {!isLargeText && (
        <Avatar name={displayName} size={52} color={colors.primary} />
      )}
      <View style={styles.texts}>
        <AppText variant="heading">{displayName}</AppText>
        <AppText color={colors.textMuted}>{email}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center'},
  texts: {flex: 1},
});
