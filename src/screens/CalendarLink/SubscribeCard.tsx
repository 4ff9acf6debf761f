import {useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import SectionHeader from '../../components/SectionHeader';
import SegmentedControl from '../../components/SegmentedControl';
import Tag from '../../components/Tag';
import {SPACING} from '../../constants/theme';

const PROVIDER_OPTIONS = [
  {value: 'google', label: 'Google'},
  {value: 'apple', label: 'Apple'},
  {value: 'outlook', label: 'Outlook'},
] as const;

type Provider = (typeof PROVIDER_OPTIONS)[number]['value'];

const STEPS: Record<Provider, string[]> = {
  google: [
    'Send the link to a computer and open Google Calendar there.',
    'Beside Other calendars, choose + and then From URL.',
    'Paste the link and choose Add calendar.',
  ],
  apple: [
    'Tap Share link, then Copy.',
    'In Calendar, tap Calendars, Add Calendar, then Add Subscription Calendar.',
    'Paste the link and confirm.',
  ],
  outlook: [
    'Open your Outlook calendar in a web browser.',
    'Choose Add calendar, then Subscribe from web.',
    'Paste the link and choose Import.',
  ],
};

const SubscribeCard = () => {
  const [provider, setProvider] = useState<Provider>(
    Platform.OS === 'ios' ? 'apple' : 'google',
  );
  return (
    <Card style={styles.card}>
      <SectionHeader title="How to subscribe" />
      <SegmentedControl
        options={PROVIDER_OPTIONS}
        value={provider}
        onChange={setProvider}
      />
      {STEPS[provider].map((step, index) => (
        <View key={step} style={styles.step}>
          <Tag label={String(index + 1)} tone="primary" />
          <AppText variant="detail">{step}</AppText>
        </View>
      ))}
      <AppText variant="detail" color="textMuted">
        Calendars can take up to a day to show a change, so check Hallday before
        you promise a date.
      </AppText>
    </Card>
  );
};

export default SubscribeCard;

const styles = StyleSheet.create({
  card: {gap: SPACING.md, paddingBottom: SPACING.lg},
  step: {flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md},
});
