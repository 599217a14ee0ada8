import ListRow from '../../components/layout/ListRow';
import {runAfterDismissal} from '../../components/popups/runAfterDismissal';

/** `actions` are `{name, icon, title, subtitle?, run}`; falsy entries are skipped. */
export default function ActionRows({actions, onClose}) {
  return actions.filter(Boolean).map(({name, run, ...rowProps}) => (
    <ListRow
      key={name}
      testID={`book.action.${name}`}
      {...rowProps}
      hasChevron={false}
      onPress={() => {
        onClose();
        runAfterDismissal(run);
      }}
    />
  ));
}
