import {Fragment} from 'react';
import {Image, StyleSheet, View} from 'react-native';

import appIcon from '../../assets/images/icon.png';
import Card from '../../components/layout/Card';
import Divider from '../../components/layout/Divider';
import ListRow from '../../components/layout/ListRow';
import Page from '../../components/layout/Page';
import SectionTitle from '../../components/layout/SectionTitle';
import {
  BodyText,
  Caption,
  NameText,
  PageTitle,
} from '../../components/text/Text';
import {getTranslation} from '../../logic/localization/localization';
import {spacing} from '../../styles/tokens';
import LicenseSheet from './LicenseSheet';
import {useAboutPage} from './useAboutPage';

export default function AboutPage() {
  const {versionText, licenses, selectedLicense, selectLicense} =
    useAboutPage();

  return (
    <Page testID="about" hasBackButton title={getTranslation('about.title')}>
      <View style={styles.identity}>
        <Image aria-hidden source={appIcon} style={styles.icon} />
        <PageTitle isCentered>{getTranslation('common.appName')}</PageTitle>
        <BodyText isCentered>{getTranslation('about.tagline')}</BodyText>
        <Caption isCentered testID="about.version">
          {versionText}
        </Caption>
      </View>

      <Card>
        <NameText isCentered color="accent">
          {getTranslation('about.quote')}
        </NameText>
        <Caption isCentered>{getTranslation('about.quoteSource')}</Caption>
        <BodyText isCentered style={styles.description}>
          {getTranslation('about.description')}
        </BodyText>
      </Card>

      <SectionTitle>{getTranslation('about.licensesSection')}</SectionTitle>
      <Card isList>
        {licenses.map((license, index) => (
          <Fragment key={license.id}>
            {index > 0 && <Divider />}
            <ListRow
              testID={`about.license.${license.id}`}
              title={license.title}
              subtitle={license.subtitle}
              onPress={() => selectLicense(license)}
            />
          </Fragment>
        ))}
      </Card>
      {selectedLicense && (
        <LicenseSheet
          license={selectedLicense}
          onClose={() => selectLicense(null)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  identity: {alignItems: 'center', paddingVertical: spacing.sm},
  icon: {width: 88, height: 88, marginBottom: spacing.md, borderRadius: 20},
  description: {marginTop: spacing.md},
});
