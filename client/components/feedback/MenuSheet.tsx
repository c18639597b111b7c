import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { StateIcon } from '../StateIcon';

export interface MenuItem {
  label: string;
  subtitle?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** When defined, the item is a radio option rather than a button. */
  isSelected?: boolean;
  /** Called after the sheet has closed. */
  onPress: () => void;
}

export interface Menu {
  title: string;
  subtitle?: string;
  items: readonly MenuItem[];
}

interface MenuSheetProps extends Menu {
  /** Receives null when the user closes the sheet. */
  onSelect: (item: MenuItem | null) => void;
}

export function MenuSheet({ title, subtitle, items, onSelect }: MenuSheetProps): ReactElement {
  return (
    <Sheet title={title} subtitle={subtitle} isScrollable={false} onClose={() => onSelect(null)}>
      <FlatList
        data={items}
        initialNumToRender={14}
        windowSize={5}
        renderItem={({ item }) => (
          <ListRow
            title={item.label}
            subtitle={item.subtitle}
            icon={item.icon}
            tone={item.isDestructive ? 'danger' : 'neutral'}
            role={item.isSelected === undefined ? 'button' : 'radio'}
            aria-checked={item.isSelected}
            trailing={
              item.isSelected === undefined ? null : (
                <StateIcon state={item.isSelected ? 'done' : 'pending'} />
              )
            }
            onPress={() => onSelect(item)}
          />
        )}
      />
    </Sheet>
  );
}
