import { Tabs } from 'expo-router/js-tabs';

import { SessionExpiredBanner } from '../../src/components/auth/SessionExpiredBanner';
import { OverdueBanner } from '../../src/components/climb/OverdueBanner';
import { TabBar } from '../../src/components/common/TabBar';
import { DescentReportBanner } from '../../src/components/notice/DescentReportBanner';

export default function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <TabBar {...props}>
          <OverdueBanner />
          <DescentReportBanner />
          <SessionExpiredBanner />
        </TabBar>
      )}
    />
  );
}
