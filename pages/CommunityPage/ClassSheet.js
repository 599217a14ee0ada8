import Button from '../../components/buttons/Button';
import ListRow from '../../components/layout/ListRow';
import Sheet from '../../components/popups/Sheet';
import {findPhoneNumber} from '../../logic/community';
import {getTranslation} from '../../logic/localization/localization';
import {formatAddress, formatDistance, formatSchedule} from './classText';
import {useOpenUrl} from './useOpenUrl';

export default function ClassSheet({item, onClose}) {
  const openUrl = useOpenUrl();
  const phoneNumber = findPhoneNumber(item.contact_note);

  function callContact() {
    onClose();
    openUrl(`tel:${phoneNumber}`);
  }

  return (
    <Sheet
      testID="community.classSheet"
      isVisible
      isList
      title={item.title_he}
      onClose={onClose}
      footer={
        phoneNumber && (
          <Button
            icon="phone-outline"
            label={getTranslation('community.classes.call')}
            onPress={callContact}
          />
        )
      }>
      <ListRow
        icon="calendar-clock-outline"
        title={formatSchedule(item)}
        subtitle={getTranslation('community.classes.scheduleNote')}
      />
      <ListRow
        icon="map-marker-outline"
        title={formatAddress(item)}
        subtitle={
          item.distanceMeters !== undefined &&
          getTranslation('community.classes.distance', {
            distance: formatDistance(item.distanceMeters),
          })
        }
      />
      {item.contact_note ? (
        <ListRow
          icon="information-outline"
          title={getTranslation('community.classes.contactTitle')}
          subtitle={item.contact_note}
        />
      ) : null}
    </Sheet>
  );
}
