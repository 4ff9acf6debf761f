import {useDispatch} from 'react-redux';
import Button from '../../components/Button';
import {useAppSelector} from '../../store/hooks';
import {selectSession} from '../../store/session/selectors';
import {accessLossAcknowledged} from '../../store/session/slice';
import WelcomeLayout from '../SignIn/WelcomeLayout';

const AccessLostScreen = () => {
  const dispatch = useDispatch();
  const {lostWorkspaceName} = useAppSelector(selectSession);
  return (
    <WelcomeLayout
      title={`You’re no longer in ${lostWorkspaceName}`}
      message="The owner removed you from the team or deleted the workspace, so its calendar has been cleared from this phone. If that’s a mistake, ask them for a new invite.">
      <Button
        label="Continue"
        onPress={() => dispatch(accessLossAcknowledged())}
      />
    </WelcomeLayout>
  );
};

export default AccessLostScreen;
