import {useTranslation} from 'react-i18next';
import {colors, getFontStyle, textVariants} from '../../theme';

export function useChartTheme() {
  const {i18n} = useTranslation();
  return {
    background: colors.surface,
    plotBackground: colors.surface,
    grid: colors.track,
    axis: colors.track,
    text: colors.text,
    mutedText: colors.textMuted,
    typography: {
      fontFamily: getFontStyle('regular', i18n.language).fontFamily,
      axisLabelSize: textVariants.caption.fontSize,
    },
  };
}
