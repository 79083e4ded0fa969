import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {applyOpacity, colors, spacing} from '../../theme';
import {joinDetails} from '../../utils/joinDetails';

/** `variant` is 'received', 'sent' or 'failed'. Only a screen reader presents senderName. */
export function MessageBubble({variant, senderName, text, caption, onPress}) {
  const isSent = variant === 'sent';
  const label = joinDetails(senderName, text, caption);
  const style = [styles.bubble, styles[variant]];
  const content = (
    <>
      <AppText
        selectable={!onPress}
        color={isSent ? colors.onPrimary : colors.text}
        style={styles.text}>
        {text}
      </AppText>
      <AppText
        variant="caption"
        color={isSent ? colors.onPrimary : colors.textMuted}
        style={styles.caption}>
        {caption}
      </AppText>
    </>
  );

  return onPress ? (
    <Touchable
      label={label}
      onPress={() => onPress()}
      onLongPress={() => onPress()}
      style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '80%',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: 18,
  },
  received: {borderBottomStartRadius: 4, backgroundColor: colors.surface},
  sent: {borderBottomEndRadius: 4, backgroundColor: colors.primary},
  failed: {
    borderBottomEndRadius: 4,
    borderWidth: 1,
    borderColor: applyOpacity(colors.error, 0.55),
    backgroundColor: applyOpacity(colors.error, 0.12),
  },
  text: {fontSize: 15, lineHeight: 21},
  caption: {alignSelf: 'flex-end'},
});
