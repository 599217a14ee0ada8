import {View} from 'react-native';

/**
 * Returns a PDF view that counts its renders. Tests read its props and fire
 * `load`, `pageChange`, `scaleChange` and `error` on the test id `pdfView`.
 */
export default function createFakePdfView() {
  function PdfView(props) {
    PdfView.renderCount += 1;
    return <View {...props} testID="pdfView" />;
  }
  PdfView.renderCount = 0;
  return PdfView;
}
