import type {ReactElement} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import type {ImportRow} from '../../api/schema';
import {SPACING} from '../../constants/theme';
import type {RowNoun} from '../../domain/imports/rowTexts';
import ImportRowCard from './ImportRowCard';

type ImportRowListProps = {
  rows: ImportRow[];
  rowNoun: RowNoun;
  header: ReactElement;
};

/** Without rows, the header fills the screen. */
const ImportRowList = ({rows, rowNoun, header}: ImportRowListProps) => (
  <FlatList
    data={rows}
    keyExtractor={row => String(row.rowNumber)}
    windowSize={7}
    contentContainerStyle={styles.content}
    ListHeaderComponent={header}
    ListHeaderComponentStyle={[
      styles.header,
      rows.length === 0 && styles.fullHeight,
    ]}
    renderItem={({item}) => <ImportRowCard row={item} rowNoun={rowNoun} />}
  />
);

export default ImportRowList;

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: SPACING.lg, paddingTop: SPACING.xs},
  header: {gap: SPACING.sm},
  fullHeight: {flexGrow: 1},
});
