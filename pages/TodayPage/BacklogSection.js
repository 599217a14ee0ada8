import {Fragment, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import Button from '../../components/buttons/Button';
import Chip from '../../components/buttons/Chip';
import Card from '../../components/layout/Card';
import Divider from '../../components/layout/Divider';
import SectionTitle from '../../components/layout/SectionTitle';
import {useCore, useStore} from '../../data/store/context';
import {selectBacklog} from '../../data/tracks/selectors';
import {formatRelativeDate} from '../../logic/dateFormat';
import {getTranslation} from '../../logic/localization/localization';
import {spacing} from '../../styles/tokens';
import UnitRow from './UnitRow';

const PAGE_ROW_COUNT = 7;

export default function BacklogSection({today}) {
  const {tracks, playback} = useCore();
  const backlog = useStore(selectBacklog);
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);

  if (backlog.length === 0) {
    return null;
  }
  const oldestUnit = backlog[0].unit;
  const lessons = getTranslation('common.lessons', {count: backlog.length});

  return (
    <View testID="today.backlog" style={styles.section}>
      <View style={styles.header}>
        <SectionTitle style={styles.title}>
          {getTranslation('today.backlog.title', {lessons})}
        </SectionTitle>
        {backlog.length > 1 && (
          <Chip
            testID="today.backlog.playOldest"
            icon="play"
            label={getTranslation('today.backlog.playOldest')}
            aria-label={getTranslation('today.backlog.playOldestLabel', {
              unit: oldestUnit.title,
            })}
            onPress={() =>
              playback.playUnit(oldestUnit.key, {
                edition: tracks.getEdition(oldestUnit.bookKey),
              })
            }
          />
        )}
      </View>
      <Card isList>
        {backlog.slice(0, rowCount).map(({unit, date}) => (
          <Fragment key={unit.key}>
            <UnitRow
              testID="today.backlog.row"
              unit={unit}
              detail={formatRelativeDate(date, today)}
            />
            <Divider />
          </Fragment>
        ))}
        <View style={styles.footer}>
          {backlog.length > rowCount && (
            <Button
              testID="today.backlog.showMore"
              variant="text"
              label={getTranslation('today.backlog.showMore')}
              onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
            />
          )}
          <Button
            testID="today.backlog.dismiss"
            variant="text"
            label={getTranslation('today.backlog.dismiss')}
            onPress={() => tracks.dismissBacklog()}
          />
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.xs},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  title: {marginTop: 0, paddingVertical: spacing.xs},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
  },
});
