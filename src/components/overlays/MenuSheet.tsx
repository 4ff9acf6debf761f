import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import {useOverlay} from '../../hooks/useOverlay';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import Sheet from './Sheet';

export type MenuAction = {
  label: string;
  description?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Runs after the menu has closed. */
  onPress: () => void;
};

type MenuSheetProps = {
  title: string;
  actions: MenuAction[];
  onClose: () => void;
};

const MenuSheet = ({title, actions, onClose}: MenuSheetProps) => {
  const overlay = useOverlay(onClose);
  return (
    <Sheet overlay={overlay} title={title}>
      <View>
        {actions.map(
          ({label, description, icon, isDestructive, isDisabled, onPress}) => {
            const tone = isDestructive ? 'danger' : 'primary';
            return (
              <ListRow
                key={label}
                title={label}
                subtitle={description}
                titleColor={isDestructive ? 'danger' : 'text'}
                leading={
                  <IconTile icon={icon} tone={isDisabled ? 'neutral' : tone} />
                }
                trailing={null}
                isDisabled={isDisabled}
                onPress={() => overlay.close(onPress)}
              />
            );
          },
        )}
      </View>
    </Sheet>
  );
};

export default MenuSheet;
