import {useOpenPage} from '../../components/useOpenPage';
import {getTranslation} from '../../logic/localization/localization';

/** Returns a function that gives the props of the row for a page. */
export function useMorePage() {
  const openPage = useOpenPage();

  return function getRowProps(pageName) {
    return {
      testID: `more.${pageName.toLowerCase()}`,
      title: getTranslation(`more.${pageName}.title`),
      subtitle: getTranslation(`more.${pageName}.subtitle`),
      onPress: () => openPage(pageName),
    };
  };
}
