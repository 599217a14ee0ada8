import {StyleSheet} from 'react-native';

import Card from '../../components/layout/Card';
import Divider from '../../components/layout/Divider';
import ListRow from '../../components/layout/ListRow';
import Page from '../../components/layout/Page';
import {useThemedStyles} from '../../components/theme';
import {getTranslation} from '../../logic/localization/localization';
import {useMorePage} from './useMorePage';

export default function MorePage() {
  const styles = useThemedStyles(createStyles);
  const getRowProps = useMorePage();

  return (
    <Page testID="more" title={getTranslation('more.title')}>
      <Card isList>
        <ListRow icon="download-outline" {...getRowProps('Downloads')} />
        <Divider />
        <ListRow icon="bookmark-outline" {...getRowProps('Bookmarks')} />
      </Card>
      <Card isList style={styles.donateCard}>
        <ListRow icon="candle" color="accent" {...getRowProps('Donate')} />
      </Card>
      <Card isList>
        <ListRow icon="cog-outline" {...getRowProps('Settings')} />
        <Divider />
        <ListRow icon="information-outline" {...getRowProps('About')} />
      </Card>
    </Page>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    donateCard: {backgroundColor: colors.accentContainer},
  });
