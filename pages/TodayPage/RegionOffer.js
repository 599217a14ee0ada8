import {StyleSheet, View} from 'react-native';

import Button from '../../components/buttons/Button';
import Icon from '../../components/Icon';
import Card from '../../components/layout/Card';
import {Caption, NameText} from '../../components/text/Text';
import {useCore, useStore} from '../../data/store/context';
import {getTranslation} from '../../logic/localization/localization';
import {spacing} from '../../styles/tokens';

function selectIsOfferDue({device, settings}) {
  return (
    !device.isOnIsraelTime &&
    settings.region === 'israel' &&
    !settings.isRegionOfferAnswered
  );
}

export default function RegionOffer() {
  const {settings} = useCore();
  const isOfferDue = useStore(selectIsOfferDue);

  if (!isOfferDue) {
    return null;
  }
  return (
    <Card testID="today.region" style={styles.card}>
      <View style={styles.titleRow}>
        <Icon name="earth" color="primary" />
        <NameText style={styles.title}>
          {getTranslation('today.region.title')}
        </NameText>
      </View>
      <Caption>{getTranslation('today.region.message')}</Caption>
      <View style={styles.actions}>
        <Button
          testID="today.region.accept"
          variant="tonal"
          label={getTranslation('today.region.accept')}
          onPress={() =>
            settings.update({region: 'diaspora', isRegionOfferAnswered: true})
          }
          style={styles.action}
        />
        <Button
          testID="today.region.decline"
          variant="text"
          label={getTranslation('today.region.decline')}
          onPress={() => settings.update({isRegionOfferAnswered: true})}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flex: 1},
  actions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  action: {flexGrow: 1, paddingHorizontal: spacing.sm},
});
