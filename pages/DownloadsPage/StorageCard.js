import {StyleSheet, View} from 'react-native';

import Card from '../../components/layout/Card';
import ProgressBar from '../../components/ProgressBar';
import {Caption, Heading} from '../../components/text/Text';
import {selectSavedBytes} from '../../data/downloads/selectors';
import {useStore} from '../../data/store/context';
import {formatBytes} from '../../logic/format';
import {getTranslation} from '../../logic/localization/localization';
import {spacing} from '../../styles/tokens';

export default function StorageCard() {
  const savedBytes = useStore(selectSavedBytes);
  const freeBytes = useStore((state) => state.downloads.freeBytes);
  const limitBytes = useStore((state) => state.settings.storageLimitBytes);
  const isOverLimit = savedBytes > limitBytes;

  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <Heading testID="downloads.total">{formatBytes(savedBytes)}</Heading>
        {freeBytes !== null && (
          <Caption>
            {getTranslation('downloads.storage.free', {
              size: formatBytes(freeBytes),
            })}
          </Caption>
        )}
      </View>
      <ProgressBar
        progress={Math.min(1, savedBytes / limitBytes)}
        color={isOverLimit ? 'accent' : 'primary'}
        label={getTranslation('downloads.storage.label')}
      />
      <Caption>
        {getTranslation(
          `downloads.storage.${isOverLimit ? 'overLimit' : 'limit'}`,
          {size: formatBytes(limitBytes)},
        )}
      </Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
