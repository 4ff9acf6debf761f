import FileUp from 'lucide-react-native/icons/file-up';
import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../constants/theme';
import type {Upload} from '../hooks/useUpload';
import AppText from './AppText';
import IconButton from './IconButton';
import IconTile from './IconTile';
import ProgressBar from './ProgressBar';

type UploadRowProps = {upload: Upload};

const UploadRow = ({upload: {fileName, fraction, cancel}}: UploadRowProps) => (
  <View style={styles.row}>
    <IconTile icon={FileUp} />
    <View style={styles.progress}>
      <AppText variant="bodyStrong" numberOfLines={1}>
        {fileName}
      </AppText>
      <ProgressBar label={`Uploading ${fileName}`} fraction={fraction} />
    </View>
    <IconButton
      icon={X}
      label="Cancel upload"
      variant="plain"
      onPress={cancel}
    />
  </View>
);

export default UploadRow;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginRight: -SPACING.md,
    paddingVertical: SPACING.sm,
  },
  progress: {flex: 1, gap: 6},
});
