import {StyleSheet, View} from 'react-native';

import SegmentedControl from '../../components/inputs/SegmentedControl';
import Card from '../../components/layout/Card';
import Divider from '../../components/layout/Divider';
import ListRow from '../../components/layout/ListRow';
import Page from '../../components/layout/Page';
import SectionTitle from '../../components/layout/SectionTitle';
import {Caption} from '../../components/text/Text';
import {useOpenPage} from '../../components/useOpenPage';
import {REGIONS, THEMES} from '../../data/settings/settingsController';
import {getTranslation} from '../../logic/localization/localization';
import {spacing} from '../../styles/tokens';
import AccountSection from './AccountSection';
import ReminderCard from './ReminderCard';
import StorageLimitRow from './StorageLimitRow';
import ToggleRow from './ToggleRow';
import {useSettingsPage} from './useSettingsPage';

export default function SettingsPage() {
  const {settings, update, getToggleProps, getChoiceProps} = useSettingsPage();
  const openPage = useOpenPage();

  return (
    <Page
      testID="settings"
      hasBackButton
      title={getTranslation('settings.title')}>
      <ReminderCard
        time={settings.reminderTime}
        onTimeChange={(reminderTime) => update({reminderTime})}
        silenceProps={getToggleProps('isReminderSilentOnHolyDays')}
      />

      <SectionTitle>{getTranslation('settings.displaySection')}</SectionTitle>
      <Card isList>
        <View style={styles.choice}>
          <SegmentedControl {...getChoiceProps('theme', THEMES)} />
        </View>
        <Divider />
        <ToggleRow icon="candle" {...getToggleProps('showDedications')} />
      </Card>

      <SectionTitle>{getTranslation('settings.studySection')}</SectionTitle>
      <Card isList>
        <View style={styles.choice}>
          <SegmentedControl {...getChoiceProps('region', REGIONS)} />
          <Caption>
            {getTranslation(`settings.regionHint.${settings.region}`)}
          </Caption>
        </View>
        <Divider />
        <ToggleRow
          icon="playlist-play"
          subtitle={getTranslation('settings.autoPlayNextHint')}
          {...getToggleProps('autoPlayNext')}
        />
      </Card>

      <SectionTitle>{getTranslation('settings.downloadsSection')}</SectionTitle>
      <Card isList>
        <ToggleRow
          icon="download-outline"
          subtitle={getTranslation('settings.autoDownloadHint')}
          {...getToggleProps('autoDownload')}
        />
        <Divider />
        <ToggleRow icon="wifi" {...getToggleProps('wifiOnly')} />
        <Divider />
        <StorageLimitRow
          limitBytes={settings.storageLimitBytes}
          onChange={(storageLimitBytes) => update({storageLimitBytes})}
        />
      </Card>

      <AccountSection />

      <Card isList>
        <ListRow
          testID="settings.privacy"
          icon="shield-check-outline"
          title={getTranslation('settings.privacy.title')}
          subtitle={getTranslation('settings.privacy.summary')}
          onPress={() => openPage('Privacy')}
        />
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({
  choice: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
