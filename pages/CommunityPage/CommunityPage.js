import {StyleSheet} from 'react-native';

import SegmentedControl from '../../components/inputs/SegmentedControl';
import Page from '../../components/layout/Page';
import {getTranslation} from '../../logic/localization/localization';
import {spacing} from '../../styles/tokens';
import ClassesTab from './ClassesTab';
import GroupLinksTab from './GroupLinksTab';
import MembershipsTab from './MembershipsTab';
import {useCommunityPage} from './useCommunityPage';

const TABS = {
  classes: ClassesTab,
  memberships: MembershipsTab,
  groupLinks: GroupLinksTab,
};

export default function CommunityPage() {
  const {tabName, setTabName} = useCommunityPage();
  const Tab = TABS[tabName];

  return (
    <Page
      testID="community"
      title={getTranslation('community.title')}
      isScrollable={false}>
      <SegmentedControl
        testID="community.tab"
        label={getTranslation('community.tabsLabel')}
        options={Object.keys(TABS).map((value) => ({
          value,
          label: getTranslation(`community.tabs.${value}`),
        }))}
        value={tabName}
        onChange={setTabName}
        style={styles.tabs}
      />
      <Tab />
    </Page>
  );
}

const styles = StyleSheet.create({
  tabs: {marginHorizontal: spacing.lg, marginVertical: spacing.xs},
});
