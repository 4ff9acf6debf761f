import BadgeIllustration from '../../assets/BadgeIllustration';
import EmptyState from '../../components/EmptyState';

type EmptyWorkersProps = {query: string};

const EmptyWorkers = ({query}: EmptyWorkersProps) => (
  <EmptyState
    illustration={<BadgeIllustration />}
    title={query === '' ? 'No workers yet' : 'No one matches'}
    message={
      query === ''
        ? 'Add the people who work your events, then assign them to bookings. They don’t need the app.'
        : 'Check the spelling, or try part of a name or role.'
    }
  />
);

export default EmptyWorkers;
