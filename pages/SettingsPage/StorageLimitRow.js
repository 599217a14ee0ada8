import {useState} from 'react';

import ListRow from '../../components/layout/ListRow';
import OptionSheet from '../../components/popups/OptionSheet';
import {BodyText} from '../../components/text/Text';
import {formatBytes} from '../../logic/format';
import {getTranslation} from '../../logic/localization/localization';

const LIMIT_OPTIONS_BYTES = [0.5e9, 1e9, 2e9, 5e9, 10e9];

export default function StorageLimitRow({limitBytes, onChange}) {
  const [isSheetVisible, setSheetVisible] = useState(false);
  const title = getTranslation('settings.storageLimit');
  const size = formatBytes(limitBytes);

  return (
    <>
      <ListRow
        testID="settings.storageLimit"
        icon="database-outline"
        title={title}
        aria-label={getTranslation('settings.storageLimitLabel', {size})}
        detailElement={<BodyText color="textSecondary">{size}</BodyText>}
        onPress={() => setSheetVisible(true)}
      />
      <OptionSheet
        testID="settings.storageLimitSheet"
        isVisible={isSheetVisible}
        title={title}
        subtitle={getTranslation('settings.storageLimitHint')}
        onClose={() => setSheetVisible(false)}
        options={LIMIT_OPTIONS_BYTES.map((optionBytes) => ({
          key: optionBytes,
          title: formatBytes(optionBytes),
          isSelected: optionBytes === limitBytes,
          onSelect: () => onChange(optionBytes),
        }))}
      />
    </>
  );
}
