import {StyleSheet} from 'react-native';

import Button from '../../components/buttons/Button';
import Chip from '../../components/buttons/Chip';
import Notice from '../../components/Notice';
import StateView from '../../components/StateView';
import {getTranslation} from '../../logic/localization/localization';
import CitySheet from './CitySheet';
import ClassCard from './ClassCard';
import ClassSheet from './ClassSheet';
import {AREA_ICONS, formatArea} from './classText';
import CommunityList from './CommunityList';
import {useClassesTab} from './useClassesTab';

export default function ClassesTab() {
  const tab = useClassesTab();
  const areaName = formatArea(tab.area);

  return (
    <>
      <CommunityList
        name="classes"
        items={tab.classes}
        orderKey={`${areaName}/${tab.isAwaitingPosition}`}
        emptyIcon="map-marker-outline"
        renderCard={(item) => (
          <ClassCard item={item} onSelect={tab.setSelectedClass} />
        )}
        header={
          <>
            <Chip
              testID="community.area"
              icon={AREA_ICONS[tab.area.kind]}
              endIcon="chevron-down"
              label={areaName}
              aria-label={getTranslation('community.classes.filterLabel', {
                area: areaName,
              })}
              onPress={tab.openPicker}
              style={styles.areaChip}
            />
            {tab.isAwaitingPosition && (
              <Notice
                testID="community.locationReason"
                icon="map-marker-radius-outline"
                title={getTranslation('community.classes.permissionTitle')}
                message={getTranslation('community.classes.permissionMessage')}
              />
            )}
          </>
        }
        noMatchElement={
          <StateView
            icon="map-marker-off-outline"
            title={getTranslation('community.classes.cityEmptyTitle')}
            message={getTranslation('community.classes.cityEmptyMessage')}>
            <Button
              label={getTranslation('community.classes.chooseCity')}
              onPress={tab.openPicker}
            />
          </StateView>
        }
      />
      {tab.picker && (
        <CitySheet
          selectedArea={tab.area}
          locationError={tab.picker.locationError}
          onSelect={tab.selectArea}
          onLocate={tab.locateDevice}
          onClose={tab.closePicker}
        />
      )}
      {tab.selectedClass && (
        <ClassSheet
          item={tab.selectedClass}
          onClose={() => tab.setSelectedClass(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  areaChip: {alignSelf: 'flex-start', maxWidth: '100%'},
});
