import {useState} from 'react';
import {StyleSheet} from 'react-native';

import Icon from '../../components/Icon';
import SearchField from '../../components/inputs/SearchField';
import ListRow from '../../components/layout/ListRow';
import Sheet from '../../components/popups/Sheet';
import {BodyText, Caption} from '../../components/text/Text';
import {
  NEARBY_AREA,
  selectCities,
  UNFILTERED_AREA,
} from '../../data/community/selectors';
import {useStore} from '../../data/store/context';
import {filterCities} from '../../logic/community';
import {getTranslation} from '../../logic/localization/localization';
import {spacing} from '../../styles/tokens';
import {AREA_ICONS, formatArea} from './classText';

export default function CitySheet({
  selectedArea,
  locationError,
  onSelect,
  onLocate,
  onClose,
}) {
  const [query, setQuery] = useState('');
  const cities = filterCities(useStore(selectCities), query);

  function renderRow(area, onPress, classCount) {
    const isSelected =
      area.kind === selectedArea.kind && area.city === selectedArea.city;
    return (
      <ListRow
        key={area.city}
        role="radio"
        aria-checked={isSelected}
        icon={AREA_ICONS[area.kind]}
        title={formatArea(area)}
        color={isSelected ? 'primary' : undefined}
        detailElement={
          classCount && (
            <Caption>
              {getTranslation('common.lessons', {count: classCount})}
            </Caption>
          )
        }
        endElement={isSelected && <Icon name="check" color="primary" />}
        hasChevron={false}
        onPress={onPress}
      />
    );
  }

  return (
    <Sheet
      testID="community.citySheet"
      isVisible
      isList
      title={getTranslation('community.classes.chooseCity')}
      subtitle={
        locationError &&
        getTranslation(`community.classes.locationErrors.${locationError}`)
      }
      onClose={onClose}
      header={
        <SearchField
          testID="community.citySearch"
          label={getTranslation('community.classes.searchCity')}
          placeholder={getTranslation('community.classes.searchCity')}
          value={query}
          onChangeText={setQuery}
        />
      }>
      {query === '' && (
        <>
          {locationError !== 'denied' && renderRow(NEARBY_AREA, onLocate)}
          {renderRow(UNFILTERED_AREA, () => onSelect(UNFILTERED_AREA))}
        </>
      )}
      {cities.map(({name, classCount}) => {
        const area = {kind: 'city', city: name};
        return renderRow(area, () => onSelect(area), classCount);
      })}
      {cities.length === 0 && (
        <BodyText color="textSecondary" isCentered style={styles.noMatch}>
          {getTranslation('community.classes.noCityMatch')}
        </BodyText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  noMatch: {padding: spacing.xl},
});
