import {View} from 'react-native';

import Icon from '../Icon';
import ListRow from '../layout/ListRow';
import Sheet from './Sheet';

/** A sheet of exclusive `options`: `{key, title, label?, isSelected, onSelect}`. */
export default function OptionSheet({options, testID, ...sheetProps}) {
  return (
    <Sheet isList testID={testID} {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map(({key, title, label = title, isSelected, onSelect}) => (
          <ListRow
            key={key}
            testID={`${testID}.${key}`}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            title={title}
            color={isSelected ? 'primary' : undefined}
            startElement={
              <Icon
                name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                color={isSelected ? 'primary' : 'outline'}
              />
            }
            hasChevron={false}
            onPress={() => {
              onSelect();
              sheetProps.onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
