import type {LucideIcon} from 'lucide-react-native';
import {ActivityIndicator} from 'react-native';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import {useTheme} from '../../hooks/useTheme';
import {selectIsOffline} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';

export type ActionRowProps = {
  title: string;
  subtitle?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  isRunning?: boolean;
  /** Disables the row and replaces `subtitle`. */
  disabledReason?: string;
  onPress: () => void;
};

/** A row for an action that needs the server. Offline it is disabled and says why. */
const ActionRow = ({
  title,
  subtitle,
  icon,
  isDestructive = false,
  isRunning = false,
  disabledReason,
  onPress,
}: ActionRowProps) => {
  const {colors} = useTheme();
  const isOffline = useAppSelector(selectIsOffline);
  const reason =
    disabledReason ?? (isOffline ? 'This needs a connection.' : undefined);
  const tone = isDestructive ? 'danger' : 'primary';
  return (
    <ListRow
      title={title}
      subtitle={reason ?? subtitle}
      titleColor={isDestructive ? 'danger' : 'text'}
      leading={<IconTile icon={icon} tone={reason ? 'neutral' : tone} />}
      trailing={isRunning && <ActivityIndicator color={colors.textMuted} />}
      isDisabled={isRunning || reason !== undefined}
      onPress={onPress}
    />
  );
};

export default ActionRow;
