import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CrashGuard } from '@/components/shell/crash-guard';
import { Tab, TabBar } from '@/components/ui/tab-bar';
import { useInboxCount } from '@/hooks/use-inbox-count';
import { useAppSelector } from '@/hooks/use-store';
import { ProfileTab } from '@/screens/accounts/profile-screen';
import { AgendaScreen } from '@/screens/agenda/agenda-screen';
import { AttendeesScreen } from '@/screens/attendees/attendees-screen';
import { InboxScreen } from '@/screens/chat/inbox-screen';
import { CheckInScreen } from '@/screens/check-in/check-in-screen';
import { ContactsTab } from '@/screens/contacts/contacts-screen';
import { ManageScreen } from '@/screens/manage/manage-screen';
import { MetricsScreen } from '@/screens/metrics/metrics-screen';
import { PeopleScreen } from '@/screens/people/people-screen';
import { selectSide } from '@/store/choices';

const ICONS = {
  People: 'people',
  Contacts: 'book',
  Agenda: 'calendar',
  Inbox: 'chatbubbles',
  CheckIn: 'scan',
  Attendees: 'people',
  Manage: 'construct',
  Metrics: 'bar-chart',
  Profile: 'person-circle',
} as const;

type TabName = keyof typeof ICONS;
export type TabParams = Record<TabName, undefined>;

const { Navigator, Screen } = createBottomTabNavigator<TabParams>();

function Bar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const inboxCount = useInboxCount();

  return (
    <TabBar>
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const isSelected = index === state.index;
        return (
          <Tab
            key={route.key}
            title={t(`shell.tabs.${name}`)}
            icon={isSelected ? ICONS[name] : `${ICONS[name]}-outline`}
            isSelected={isSelected}
            count={name === 'Inbox' ? inboxCount : 0}
            onPress={() => navigation.navigate(name)}
          />
        );
      })}
    </TabBar>
  );
}

/** Profile is in both sets, so switching sides there leaves the person where they are. */
export function Tabs(): ReactNode {
  const side = useAppSelector(selectSide);

  return (
    <Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <CrashGuard>{children}</CrashGuard>}
      tabBar={(props) => <Bar {...props} />}
    >
      {side === 'attendee' ? (
        <>
          <Screen name="People" component={PeopleScreen} />
          <Screen name="Contacts" component={ContactsTab} />
          <Screen name="Agenda" component={AgendaScreen} />
          <Screen name="Inbox" component={InboxScreen} />
        </>
      ) : (
        <>
          <Screen name="CheckIn" component={CheckInScreen} />
          <Screen name="Attendees" component={AttendeesScreen} />
          <Screen name="Manage" component={ManageScreen} />
          <Screen name="Metrics" component={MetricsScreen} />
        </>
      )}
      <Screen name="Profile" component={ProfileTab} />
    </Navigator>
  );
}
