import ToastHost from '../components/ToastHost';
import {useAppSelector} from '../store/hooks';
import {selectSessionStage} from '../store/session/selectors';

/** On the screens before the workspace, a toast at the bottom would cover the form's button. */
const RootToastHost = () => {
  const stage = useAppSelector(selectSessionStage);
  return <ToastHost position={stage === 'ready' ? 'bottom' : 'top'} />;
};

export default RootToastHost;
