import { Redirect, useSegments } from 'expo-router';
import { TabList, Tabs, TabSlot, TabTrigger } from 'expo-router/ui';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MapScreen } from '@/features/map/MapScreen';
import { useWelcoming } from '@/state/onboarding';
import { AlwaysDark, SIDE_PANEL_WIDTH, useColors, useWide } from '@/ui/theme';
import { TabButton } from './TabButton';

const TABS = [
  { name: 'index', href: '/', label: 'Map', icon: MapIcon },
  { name: 'workouts', href: '/workouts', label: 'Workouts', icon: List },
  { name: 'stats', href: '/stats', label: 'Stats', icon: Trophy },
  { name: 'settings', href: '/settings', label: 'Settings', icon: Settings },
] as const;

export function TabsLayout() {
  return useWelcoming() ? <Redirect href="/welcome" /> : <MapWithTabs />;
}

/** The map stays mounted: the other tabs cover it on a phone and stand beside it on a wide window. */
function MapWithTabs() {
  const colors = useColors();
  const wide = useWide();
  const { bottom } = useSafeAreaInsets();
  const onMapTab = useIsMapTab();
  const covered = !onMapTab && !wide;
  const pageStyle = wide ? styles.sidePanel : StyleSheet.absoluteFill;

  return (
    <Tabs
      options={{ backBehavior: 'fullHistory' }}
      style={{
        flex: 1,
        flexDirection: wide ? 'row-reverse' : 'column',
        backgroundColor: colors.ground,
      }}
    >
      <View role="main" style={styles.body}>
        <View style={[pageStyle, styles.page, onMapTab && styles.hidden]}>
          <TabSlot style={styles.fill} />
        </View>
        <View style={styles.fill} aria-hidden={covered} {...{ inert: covered }}>
          <AlwaysDark value>
            <MapScreen covered={covered} />
          </AlwaysDark>
        </View>
      </View>
      <TabList
        role="tablist"
        style={{
          ...(wide ? styles.rail : styles.bar),
          borderColor: colors.rule,
          paddingBottom: bottom,
        }}
      >
        {TABS.map(({ name, href, ...button }) => (
          <TabTrigger key={name} name={name} href={href} asChild>
            <TabButton {...button} />
          </TabTrigger>
        ))}
      </TabList>
    </Tabs>
  );
}

/** Keeps its answer while another screen is open above the tabs. */
function useIsMapTab(): boolean {
  const [group, tab]: string[] = useSegments();
  const [onMapTab, setOnMapTab] = useState(true);
  if (group === '(tabs)' && onMapTab !== !tab) setOnMapTab(!tab);
  return onMapTab;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { flex: 1, flexDirection: 'row' },
  page: { zIndex: 1 },
  sidePanel: { width: SIDE_PANEL_WIDTH },
  hidden: { display: 'none' },
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  rail: {
    flexDirection: 'column',
    justifyContent: 'flex-start',
    borderRightWidth: StyleSheet.hairlineWidth,
  },
});
