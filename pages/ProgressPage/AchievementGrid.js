import {memo, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import Button from '../../components/buttons/Button';
import Touchable from '../../components/buttons/Touchable';
import SectionTitle from '../../components/layout/SectionTitle';
import Medal from '../../components/Medal';
import {runAfterDismissal} from '../../components/popups/runAfterDismissal';
import Sheet from '../../components/popups/Sheet';
import {BodyText, Caption, NameText} from '../../components/text/Text';
import {useShareText} from '../../components/useShareText';
import {getTranslation} from '../../logic/localization/localization';
import {
  formatAchievementGoal,
  formatFraction,
  getMilestoneTexts,
} from '../../logic/progressText';
import {spacing} from '../../styles/tokens';

const MIN_COLUMN_WIDTH = 82;

function formatStatus({isEarned, value, threshold}) {
  return isEarned
    ? getTranslation('progress.achievements.earned')
    : getTranslation('progress.achievements.locked', {
        fraction: formatFraction(value, threshold),
      });
}

function AchievementGrid({achievements}) {
  const {width, fontScale} = useWindowDimensions();
  const [selectedCode, setSelectedCode] = useState(null);
  const selected = achievements.find(({code}) => code === selectedCode);
  const columnCount = Math.max(
    1,
    Math.floor((width - 2 * spacing.lg) / (MIN_COLUMN_WIDTH * fontScale)),
  );
  const columnStyle = {width: `${Math.floor(100 / columnCount)}%`};
  const earnedFirst = [
    ...achievements.filter(({isEarned}) => isEarned),
    ...achievements.filter(({isEarned}) => !isEarned),
  ];

  if (achievements.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle style={styles.title}>
        {getTranslation('progress.achievements.title')}
      </SectionTitle>
      <View style={styles.grid}>
        {earnedFirst.map((achievement) => (
          <Touchable
            key={achievement.code}
            testID={`progress.achievement.${achievement.code}`}
            aria-label={`${achievement.title_he}, ${formatStatus(achievement)}`}
            onPress={() => setSelectedCode(achievement.code)}
            style={[styles.item, columnStyle]}>
            <Medal achievement={achievement} />
            <Caption
              isCentered
              weight="semiBold"
              color={achievement.isEarned ? 'text' : 'textSecondary'}
              style={styles.name}>
              {achievement.title_he}
            </Caption>
            {!achievement.isEarned && (
              <Caption isCentered style={styles.fraction}>
                {formatFraction(achievement.value, achievement.threshold)}
              </Caption>
            )}
          </Touchable>
        ))}
      </View>
      {selected && (
        <AchievementSheet
          achievement={selected}
          onClose={() => setSelectedCode(null)}
        />
      )}
    </>
  );
}

export default memo(AchievementGrid);

function AchievementSheet({achievement, onClose}) {
  const shareText = useShareText();

  function shareAchievement() {
    onClose();
    runAfterDismissal(() =>
      shareText(getMilestoneTexts({achievement}).shareContent),
    );
  }

  return (
    <Sheet
      testID="progress.achievementSheet"
      isVisible
      title={achievement.title_he}
      subtitle={formatStatus(achievement)}
      onClose={onClose}>
      <View style={styles.details}>
        <Medal achievement={achievement} size={88} />
        <NameText isCentered>{formatAchievementGoal(achievement)}</NameText>
        <BodyText color="textSecondary" isCentered>
          {getTranslation(`progress.achievements.rules.${achievement.rule}`)}
        </BodyText>
      </View>
      {achievement.isEarned && (
        <Button
          testID="progress.achievementSheet.share"
          icon="share-variant-outline"
          label={getTranslation('common.share')}
          onPress={shareAchievement}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  title: {marginTop: 0},
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg},
  item: {alignItems: 'center', paddingHorizontal: 2},
  name: {marginTop: spacing.xs},
  fraction: {fontSize: 12, lineHeight: 16},
  details: {alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm},
});
