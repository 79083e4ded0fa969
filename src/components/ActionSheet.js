import {colors} from '../theme';
import {ListRow} from './ListRow';
import {RowGroup} from './RowGroup';
import {Sheet} from './Sheet';

/** A menu. `actions` lists `{label, icon, description?, isDestructive?, onPress}`; falsy entries are skipped. */
export function ActionSheet({actions, children, ...sheetProps}) {
  return (
    <Sheet {...sheetProps}>
      {children}
      <RowGroup>
        {actions
          .filter(Boolean)
          .map(({label, icon, description, isDestructive, onPress}) => (
            <ListRow
              key={label}
              title={label}
              description={description}
              icon={icon}
              iconColor={isDestructive ? colors.error : colors.primary}
              titleColor={isDestructive ? colors.error : colors.text}
              end={false}
              onPress={() => {
                sheetProps.onDismiss();
                onPress();
              }}
            />
          ))}
      </RowGroup>
    </Sheet>
  );
}
