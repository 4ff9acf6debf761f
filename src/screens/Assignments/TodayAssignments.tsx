import {useNavigation} from '@react-navigation/native';
import {shallowEqual} from 'react-redux';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import SectionHeader from '../../components/SectionHeader';
import TextButton from '../../components/TextButton';
import {
  selectLinkedWorkerIds,
  selectUpcomingAssignments,
} from '../../store/assignments/selectors';
import {useAppSelector} from '../../store/hooks';
import AssignmentCard from './AssignmentCard';

const SHOWN_ASSIGNMENT_COUNT = 2;

/** Renders nothing for a member who is linked to no worker. */
const TodayAssignments = () => {
  const navigation = useNavigation();
  const isLinked = useAppSelector(selectLinkedWorkerIds).length > 0;
  const assignments = useAppSelector(selectUpcomingAssignments, shallowEqual);

  if (!isLinked) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title="My assignments"
        action={
          <TextButton
            label="See all"
            accessibilityLabel="See all assignments"
            onPress={() => navigation.navigate('MyAssignments')}
          />
        }
      />
      {assignments.slice(0, SHOWN_ASSIGNMENT_COUNT).map(assignment => (
        <AssignmentCard key={assignment.id} assignment={assignment} />
      ))}
      {assignments.length === 0 && (
        <Card>
          <AppText color="textMuted">Nothing coming up for you.</AppText>
        </Card>
      )}
    </>
  );
};

export default TodayAssignments;
