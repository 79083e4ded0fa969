import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {spacing} from '../../theme';

export function ConversationHeader({member, onOpenMenu}) {
  const {t} = useTranslation();

  if (member.isDeleted) {
    return <Header title={t('common.menu.chat')} />;
  }
  return (
    <Header
      title={member.name || t('common.menu.chat')}
      titleStart={
        <View style={styles.avatar}>
          <Avatar name={member.name} size={36} />
        </View>
      }
      end={
        onOpenMenu && (
          <IconButton
            icon="dots-vertical"
            label={t('common.moreOptions')}
            onPress={onOpenMenu}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  avatar: {marginEnd: spacing.sm},
});
