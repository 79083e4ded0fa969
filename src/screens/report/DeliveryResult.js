import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {GradientFill} from '../../components/GradientFill';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {TextButton} from '../../components/TextButton';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {translateError} from '../../i18n/translateError';
import {selectIsOnline} from '../../store/deviceSlice';
import {retryQueueItem} from '../../store/queue';
import {colors, spacing} from '../../theme';
import {RewardBadge} from './RewardBadge';

const MAX_BADGE_SIZE = 200;

const APPEARANCES = {
  accepted: {icon: 'check-bold', color: colors.primary},
  superseded: {icon: 'account-check', color: colors.secondary},
  sending: {icon: 'cloud-upload', color: colors.secondary},
  saved: {icon: 'cloud-clock', color: colors.secondary},
  failed: {icon: 'exclamation-thick', color: colors.error},
};

function getOutcome({status, error}, isOnline) {
  if (status === 'accepted') {
    return error ? 'superseded' : 'accepted';
  }
  if (status === 'failed') {
    return 'failed';
  }
  return isOnline && (status === 'uploading' || !error) ? 'sending' : 'saved';
}

/** Follows a queued report or cleanup. `reward` shows only once the server has accepted it. */
export function DeliveryResult({
  reportId,
  delivery = {},
  acceptedTitle,
  reward,
  children,
}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const outcome = getOutcome(delivery, useSelector(selectIsOnline));
  const {icon, color} = APPEARANCES[outcome];
  const title =
    outcome === 'accepted' ? acceptedTitle : t(`report.outcomes.${outcome}`);
  useAnnouncement(title);

  return (
    <Screen header={null}>
      <View style={styles.glow}>
        <GradientFill isRadial color={color} opacity={0.3} />
      </View>
      <ScrollContent style={{marginTop: insets.top}}>
        <View style={styles.hero}>
          <RewardBadge
            key={outcome}
            icon={icon}
            color={color}
            size={Math.min(MAX_BADGE_SIZE, height * 0.4 - 130)}
          />
          <AppText variant="display" role="heading" isCentered>
            {title}
          </AppText>
          {outcome === 'accepted' && reward}
          {outcome !== 'sending' && delivery.error && (
            <AppText isCentered>{translateError(t, delivery.error)}</AppText>
          )}
          {(outcome === 'sending' || outcome === 'saved') && (
            <AppText isCentered>{t('report.sendsAutomatically')}</AppText>
          )}
          {outcome === 'failed' && (
            <TextButton
              icon="refresh"
              label={t('common.tryAgain')}
              color={colors.heading}
              onPress={() => dispatch(retryQueueItem(reportId))}
            />
          )}
        </View>
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  glow: {
    position: 'absolute',
    top: '-15%',
    start: '-35%',
    width: '170%',
    height: '85%',
  },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
});
