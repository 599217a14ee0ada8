import {StyleSheet, View} from 'react-native';

import Icon from '../../components/Icon';
import Card from '../../components/layout/Card';
import Page from '../../components/layout/Page';
import {BodyText, NameText} from '../../components/text/Text';
import {getTranslation} from '../../logic/localization/localization';
import {spacing} from '../../styles/tokens';

const ICON_BY_TOPIC = {
  progress: 'cellphone-lock',
  donations: 'credit-card-lock-outline',
  location: 'map-marker-outline',
  community: 'account-group-outline',
  analytics: 'chart-box-outline',
  deletion: 'trash-can-outline',
};

export default function PrivacyPage() {
  return (
    <Page
      testID="privacy"
      hasBackButton
      tabIndex={0}
      title={getTranslation('settings.privacy.title')}>
      <BodyText color="textSecondary">
        {getTranslation('settings.privacy.introduction')}
      </BodyText>
      {Object.entries(ICON_BY_TOPIC).map(([topic, icon]) => (
        <Card key={topic} style={styles.topic}>
          <View style={styles.titleRow}>
            <Icon name={icon} color="primary" />
            <NameText role="heading" style={styles.title}>
              {getTranslation(`settings.privacy.${topic}.title`)}
            </NameText>
          </View>
          <BodyText>
            {getTranslation(`settings.privacy.${topic}.body`)}
          </BodyText>
        </Card>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  topic: {gap: spacing.sm},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  title: {flex: 1},
});
