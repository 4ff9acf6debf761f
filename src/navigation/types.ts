import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {LocalDate} from '../domain/time/localDates';

export type TabParamList = {
  Today: undefined;
  Calendar: {date: LocalDate} | undefined;
  Reminders: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Email: undefined;
  Code: {email: string};
  Name: undefined;
  GetStarted: undefined;
  CreateWorkspace: undefined;
  JoinWorkspace: undefined;
  AccessLost: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  BookingDetail: {bookingId: string};
  MyAssignments: undefined;
  Profile: undefined;
  Spaces: undefined;
  Team: undefined;
  Personnel: undefined;
  EventTypes: undefined;
  BusinessDetails: undefined;
  Import: undefined;
  Export: undefined;
  CalendarLink: undefined;
  NeedsAttention: undefined;
  Search: undefined;
  FreeSlots: undefined;
  ClientBookings: {bookingId: string};
  Reports: undefined;
  Activity: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
