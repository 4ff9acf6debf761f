import {useAnnouncement} from '../../hooks/useAnnouncement';
import AppText from '../AppText';

type FieldErrorProps = {text: string | undefined};

const FieldError = ({text}: FieldErrorProps) => {
  useAnnouncement(text);
  return text ? (
    <AppText role="alert" variant="detail" color="danger">
      {text}
    </AppText>
  ) : null;
};

export default FieldError;
