import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement, ReactNode} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import CardCell from '../../components/CardCell';
import StackScreen from '../../components/StackScreen';
import {SPACING} from '../../constants/theme';
import {useScrollContentStyle} from '../../hooks/useScrollContentStyle';
import OfflineBanner from '../Common/OfflineBanner';
import OnlineButton from '../Common/OnlineButton';
import SyncRefreshControl from '../Common/SyncRefreshControl';

type RowListScreenProps<Row> = {
  title: string;
  /** Shown above the rows, when there are any. */
  description: string;
  rows: Row[];
  renderRow: (row: Row) => ReactNode;
  addLabel: string;
  /** Omitted for a member who may only read the list. */
  onAdd?: () => void;
  header?: ReactNode;
  footer?: ReactElement;
  emptyState?: ReactElement;
  /** The screen's overlays. */
  children: ReactNode;
};

/** A settings page that lists rows in one virtualised card, above a pinned "add" button. */
const RowListScreen = <Row extends {id: string}>({
  title,
  description,
  rows,
  renderRow,
  addLabel,
  onAdd,
  header,
  footer,
  emptyState,
  children,
}: RowListScreenProps<Row>) => {
  const contentStyle = useScrollContentStyle({hasFooter: !!onAdd});
  return (
    <StackScreen
      title={title}
      hasOwnScrolling
      footer={
        onAdd && <OnlineButton label={addLabel} icon={Plus} onPress={onAdd} />
      }>
      <FlatList
        data={rows}
        keyExtractor={row => row.id}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        refreshControl={<SyncRefreshControl />}
        contentContainerStyle={[contentStyle, styles.content]}
        ListHeaderComponent={
          <View style={styles.header}>
            <OfflineBanner />
            {header}
            {rows.length > 0 && (
              <AppText variant="detail" color="textMuted">
                {description}
              </AppText>
            )}
          </View>
        }
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
        ListEmptyComponent={emptyState}
        renderItem={({item, index}) => (
          <CardCell index={index} cellCount={rows.length}>
            {renderRow(item)}
          </CardCell>
        )}
      />
      {children}
    </StackScreen>
  );
};

export default RowListScreen;

const styles = StyleSheet.create({
  content: {gap: 0},
  header: {gap: SPACING.md, marginBottom: SPACING.md},
  footer: {marginTop: SPACING.md},
});
