import {View} from 'react-native';
import AppText from '../../components/AppText';
import {RADIUS, SPACING} from '../../constants/theme';
import {createThemedStyles} from '../../hooks/useTheme';

type InviteCodeProps = {code: string};

const InviteCode = ({code}: InviteCodeProps) => {
  const styles = useStyles();
  const characters = Array.from(code);
  return (
    <View
      accessible
      role="img"
      aria-label={`Invite code ${characters.join(' ')}`}
      style={styles.cells}>
      {characters.map((character, index) => (
        <View key={index} style={styles.cell}>
          <AppText variant="display" maxFontSizeMultiplier={1.3}>
            {character}
          </AppText>
        </View>
      ))}
    </View>
  );
};

export default InviteCode;

const useStyles = createThemedStyles(colors => ({
  cells: {flexDirection: 'row', gap: SPACING.sm, marginVertical: SPACING.sm},
  cell: {
    flex: 1,
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.primarySoft,
    borderRadius: RADIUS.field,
    backgroundColor: colors.primaryTint,
  },
}));
