import {useState} from 'react';

import Icon from '../../components/Icon';
import ListRow from '../../components/layout/ListRow';
import Sheet from '../../components/popups/Sheet';
import {BodyText} from '../../components/text/Text';
import {formatBytes} from '../../logic/format';
import {getTranslation} from '../../logic/localization/localization';

const LIMIT_OPTIONS_BYTES = [0.5e9, 1e9, 2e9, 5e9, 10e9];

export default function StorageLimitRow({limitBytes, onChange}) {
  const [isSheetVisible, setSheetVisible] = useState(false);
  const title = getTranslation('settings.storageLimit');
  const size = formatBytes(limitBytes);

  function selectLimit(optionBytes) {
    onChange(optionBytes);
    setSheetVisible(false);
  }

  return (
    <>
      <ListRow
        testID="settings.storageLimit"
        icon="database-outline"
        title={title}
        aria-label={getTranslation('settings.storageLimitLabel', {size})}
        endElement={<BodyText color="textSecondary">{size}</BodyText>}
        onPress={() => setSheetVisible(true)}
      />
      <Sheet
        isList
        isVisible={isSheetVisible}
        title={title}
        subtitle={getTranslation('settings.storageLimitHint')}
        onClose={() => setSheetVisible(false)}>
        {LIMIT_OPTIONS_BYTES.map((optionBytes) => {
          const isSelected = optionBytes === limitBytes;
          return (
            <ListRow
              key={optionBytes}
              testID={`settings.storageLimit.${optionBytes}`}
              role="radio"
              aria-checked={isSelected}
              title={formatBytes(optionBytes)}
              hasChevron={false}
              startElement={
                <Icon
                  name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                  color={isSelected ? 'primary' : 'textSecondary'}
                />
              }
              onPress={() => selectLimit(optionBytes)}
            />
          );
        })}
      </Sheet>
    </>
  );
}
