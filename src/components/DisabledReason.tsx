import {MAX_PINNED_FONT_SCALE} from '../constants/theme';
import AppText from './AppText';

type DisabledReasonProps = {text: string};

/** Says why the button above it is disabled. */
const DisabledReason = ({text}: DisabledReasonProps) => (
  <AppText
    variant="detail"
    color="textMuted"
    isCentered
    maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
    {text}
  </AppText>
);

export default DisabledReason;
