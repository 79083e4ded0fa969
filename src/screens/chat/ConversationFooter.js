import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Banner} from '../../components/Banner';
import {useBottomInset} from '../../hooks/useBottomInset';
import {selectIsSuspended} from '../../store/selectIsSuspended';
import {spacing} from '../../theme';

/** Shows its children, the composer, or the reason why the user cannot write. */
export function ConversationFooter({member, blocking, children}) {
  const {t} = useTranslation();
  const bottomInset = useBottomInset();
  const isSuspended = useSelector(selectIsSuspended);
  const bannerStyle = [styles.footer, {marginBottom: bottomInset + spacing.lg}];

  if (isSuspended) {
    return (
      <Banner
        tone="error"
        message={t('errors.account-suspended')}
        style={bannerStyle}
      />
    );
  }
  if (blocking.isBlocked) {
    return (
      <Banner
        icon="cancel"
        message={t('chat.block.notice', {name: member.name})}
        actionLabel={t('chat.block.unblock')}
        onAction={blocking.unblockAction.run}
        style={bannerStyle}
      />
    );
  }
  return (
    <View style={[styles.footer, {marginBottom: bottomInset}]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  footer: {marginHorizontal: spacing.lg, marginTop: spacing.sm},
});
