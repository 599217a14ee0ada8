import {useState} from 'react';

import licenses from '../../assets/licenses.json';
import {useCore} from '../../data/store/context';
import {isolateLeftToRight} from '../../logic/format';
import {getTranslation} from '../../logic/localization/localization';

export function useAboutPage() {
  const {appVersion} = useCore().services.config;
  const [selectedLicense, selectLicense] = useState(null);

  return {
    versionText: getTranslation('about.version', {version: appVersion}),
    licenses: licenses.map((license) => ({
      ...license,
      title: getTranslation('about.licenseTitle', {
        id: isolateLeftToRight(license.id),
      }),
      subtitle: getTranslation('about.packageCount', {
        count: license.packages.length,
      }),
    })),
    selectedLicense,
    selectLicense,
  };
}
