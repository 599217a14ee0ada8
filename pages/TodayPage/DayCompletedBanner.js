import Icon from '../../components/Icon';
import Card from '../../components/layout/Card';
import ListRow from '../../components/layout/ListRow';
import {getTranslation} from '../../logic/localization/localization';

export default function DayCompletedBanner() {
  return (
    <Card isList testID="today.completed" aria-live="polite">
      <ListRow
        isName
        startElement={<Icon name="check-decagram" size={36} color="accent" />}
        title={getTranslation('today.completed.title')}
        subtitle={getTranslation('today.completed.message')}
      />
    </Card>
  );
}
