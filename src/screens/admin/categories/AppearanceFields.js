import {CATEGORY_ICONS} from '@tidypin/domain';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {Touchable} from '../../../components/Touchable';
import {categoryPalette, colors, radii, spacing} from '../../../theme';

function OptionGrid({title, options, field, renderOption}) {
  return (
    <Card title={title}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {options.map(({value, label}) => (
          <Touchable
            key={value}
            role="radio"
            label={label}
            aria-checked={value === field.value}
            onPress={() => field.onChange(value)}
            style={styles.cell}>
            {renderOption(value, value === field.value)}
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

export function AppearanceFields({control}) {
  const {t} = useTranslation();
  const {field: colorField} = useController({control, name: 'color'});
  const {field: iconField} = useController({control, name: 'icon'});

  return (
    <>
      <OptionGrid
        title={t('admin.categories.color')}
        field={colorField}
        options={Object.entries(categoryPalette).map(([name, value]) => ({
          value,
          label: t(`admin.categories.colors.${name}`),
        }))}
        renderOption={(color, isSelected) => (
          <View style={[styles.swatch, {backgroundColor: color}]}>
            {isSelected && <Icon name="check" color={colors.onPrimary} />}
          </View>
        )}
      />
      <OptionGrid
        title={t('admin.categories.icon')}
        field={iconField}
        options={CATEGORY_ICONS.map(value => ({
          value,
          label: t(`admin.categories.icons.${value}`),
        }))}
        renderOption={(icon, isSelected) => (
          <IconTile
            icon={icon}
            color={isSelected ? colorField.value : colors.textMuted}
            isFilled={isSelected}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs},
  cell: {width: '16.6%', alignItems: 'center', justifyContent: 'center'},
  swatch: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
