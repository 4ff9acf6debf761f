import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {View} from 'react-native';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import {RADIUS} from '../../constants/theme';
import {createThemedStyles} from '../../hooks/useTheme';
import {
  FIRST_REPORT_YEAR,
  LAST_REPORT_YEAR,
} from '../../store/reports/operations';

type YearStepperProps = {
  year: number;
  onChange: (year: number) => void;
};

const YearStepper = ({year, onChange}: YearStepperProps) => {
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={ChevronLeft}
        label="Previous year"
        variant="plain"
        isDisabled={year <= FIRST_REPORT_YEAR}
        onPress={() => onChange(year - 1)}
      />
      <AppText variant="subheading" isTabular maxFontSizeMultiplier={1.3}>
        {year}
      </AppText>
      <IconButton
        icon={ChevronRight}
        label="Next year"
        variant="plain"
        isDisabled={year >= LAST_REPORT_YEAR}
        onPress={() => onChange(year + 1)}
      />
    </View>
  );
};

export default YearStepper;

const useStyles = createThemedStyles(colors => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
