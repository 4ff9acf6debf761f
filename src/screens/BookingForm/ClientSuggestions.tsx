import {ScrollView, View} from 'react-native';
import type {ClientResponse} from '../../api/schema';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Touchable from '../../components/Touchable';
import {RADIUS, SPACING} from '../../constants/theme';
import {formatPhoneNumber} from '../../domain/phoneNumbers';
import {formatCount} from '../../domain/text';
import {createThemedStyles} from '../../hooks/useTheme';
import {useClientSuggestions} from './useClientSuggestions';

const describeClient = ({
  clientPhone,
  clientEmail,
  bookingCount,
}: ClientResponse): string =>
  clientPhone
    ? formatPhoneNumber(clientPhone)
    : (clientEmail ?? formatCount(bookingCount, 'booking'));

type ClientSuggestionsProps = {
  query: string;
  onSelect: (client: ClientResponse) => void;
};

/** One line that scrolls sideways, so that it fits above the keyboard. */
const ClientSuggestions = ({query, onSelect}: ClientSuggestionsProps) => {
  const styles = useStyles();
  const clients = useClientSuggestions(query);
  return (
    clients.length > 0 && (
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.clients}>
        {clients.map(client => (
          <Touchable
            key={client.clientName}
            aria-label={`Earlier client ${client.clientName}, ${describeClient(client)}`}
            onPress={() => onSelect(client)}
            style={styles.client}>
            <Avatar name={client.clientName} tone="primary" />
            <View style={styles.texts}>
              <AppText variant="label" numberOfLines={1}>
                {client.clientName}
              </AppText>
              <AppText variant="caption" color="textMuted" numberOfLines={1}>
                {describeClient(client)}
              </AppText>
            </View>
          </Touchable>
        ))}
      </ScrollView>
    )
  );
};

export default ClientSuggestions;

const useStyles = createThemedStyles(colors => ({
  scroller: {marginHorizontal: -SPACING.lg},
  clients: {gap: SPACING.sm, paddingHorizontal: SPACING.lg},
  client: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingRight: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.field,
    backgroundColor: colors.background,
  },
  texts: {maxWidth: 220},
}));
