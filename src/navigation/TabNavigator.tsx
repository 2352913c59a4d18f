import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/common/Icon';
import { DestinationsScreen } from '../screens/destinations/DestinationsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { MessagesScreen } from '../screens/messages/MessagesScreen';
import { useAppSelector } from '../store/hooks';
import { selectUnreadThreadCount } from '../store/selectors/messageSelectors';
import { useTheme } from '../theme/ThemeContext';
import type { TabRoutes } from './routes';

const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator<TabRoutes>();

function createTabOptions(
  title: string,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={24} color={focused ? 'link' : 'textSecondary'} />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const unreadCount = useAppSelector(selectUnreadThreadCount);
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.link,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: {
          backgroundColor: colors.danger,
          color: colors.onFill,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions(t('common.tabs.home'), 'shield-home')}
      />
      <Tab.Screen
        name="Destinations"
        component={DestinationsScreen}
        options={createTabOptions(t('common.tabs.destinations'), 'earth')}
      />
      <Tab.Screen
        name="Map"
        component={MapScreen}
        options={createTabOptions(t('common.tabs.map'), 'map-outline')}
      />
      <Tab.Screen
        name="Messages"
        component={MessagesScreen}
        options={{
          ...createTabOptions(
            t('common.tabs.messages'),
            'message-text-outline',
          ),
          ...(unreadCount > 0 && {
            tabBarBadge: unreadCount,
            tabBarAccessibilityLabel: t('messages.unreadTab', {
              count: unreadCount,
            }),
          }),
        }}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 11, lineHeight: 15, fontWeight: '600' },
});
