import {StyleSheet, View} from 'react-native';

import Icon from '../../components/Icon';
import Card from '../../components/layout/Card';
import ListRow from '../../components/layout/ListRow';
import {Caption} from '../../components/text/Text';
import {useThemedStyles} from '../../components/theme';
import {selectGroupLinks} from '../../data/community/selectors';
import {useStore} from '../../data/store/context';
import {getUrlHost} from '../../logic/community';
import {getTranslation} from '../../logic/localization/localization';
import {radii, spacing} from '../../styles/tokens';
import CommunityList from './CommunityList';
import {useOpenUrl} from './useOpenUrl';

export default function GroupLinksTab() {
  const styles = useThemedStyles(createStyles);

  return (
    <CommunityList
      name="groupLinks"
      items={useStore(selectGroupLinks)}
      emptyIcon="forum-outline"
      header={
        <Caption style={styles.note}>
          {getTranslation('community.groupLinks.note')}
        </Caption>
      }
      renderCard={(link) => <GroupLinkCard link={link} />}
    />
  );
}

function GroupLinkCard({link}) {
  const styles = useThemedStyles(createStyles);
  const openUrl = useOpenUrl();

  return (
    <Card isList>
      <ListRow
        testID="community.groupLink"
        role="link"
        isName
        title={link.theme_he}
        subtitle={getUrlHost(link.url)}
        startElement={
          <View style={styles.iconTile}>
            <Icon name="forum-outline" color="primary" />
          </View>
        }
        endElement={<Icon name="open-in-new" size={20} color="textSecondary" />}
        hasChevron={false}
        onPress={() => openUrl(link.url)}
        style={styles.row}
      />
    </Card>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    note: {paddingVertical: spacing.xs},
    row: {paddingVertical: spacing.sm},
    iconTile: {
      padding: spacing.md,
      borderRadius: radii.control,
      backgroundColor: colors.surfaceVariant,
    },
  });
