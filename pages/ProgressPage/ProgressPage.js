import ErrorState from '../../components/ErrorState';
import Page from '../../components/layout/Page';
import ListSkeleton from '../../components/ListSkeleton';
import {getTranslation} from '../../logic/localization/localization';
import AchievementGrid from './AchievementGrid';
import BookProgressList from './BookProgressList';
import DaySheet from './DaySheet';
import Heatmap from './Heatmap';
import StatTiles from './StatTiles';
import {useProgressPage} from './useProgressPage';

export default function ProgressPage() {
  const page = useProgressPage();

  return (
    <Page testID="progress" title={getTranslation('progress.title')}>
      <StatTiles streaks={page.streaks} lessonCount={page.lessonCount} />
      <Heatmap weeks={page.weeks} onSelectDate={page.selectDate} />
      {page.areBooksLoaded && (
        <>
          <BookProgressList books={page.books} siyumim={page.siyumim} />
          <AchievementGrid achievements={page.achievements} />
        </>
      )}
      {!page.areBooksLoaded &&
        (page.error ? (
          <ErrorState
            testID="progress.error"
            error={page.error}
            onRetry={page.retry}
          />
        ) : (
          <ListSkeleton rowCount={2} />
        ))}
      {page.selectedDate && (
        <DaySheet
          weeks={page.weeks}
          date={page.selectedDate}
          onSelectDate={page.selectDate}
          onClose={() => page.selectDate(null)}
        />
      )}
    </Page>
  );
}
