import {Platform, StyleSheet} from 'react-native';
import Pdf from 'react-native-pdf';

const FIT_WIDTH_POLICY = 0;
const renderNothing = () => null;

/**
 * Shows a PDF that fills its parent and scrolls vertically. Scale 1 fits the
 * page's width. Android reloads the document whenever a native prop changes, so
 * `initialPage` and `initialScale` must stay constant while it is mounted.
 */
export default function PdfView({
  uri,
  initialPage,
  initialScale,
  maxScale,
  backgroundColor,
  label,
  onLoad,
  onPageChange,
  onScaleChange,
  onError,
}) {
  // Android reports the scale relative to the first frame that it drew.
  const scaleFactor = Platform.OS === 'android' ? initialScale : 1;

  return (
    <Pdf
      // Media paths are content hashes, so a cached file is never stale.
      source={{uri, cache: true}}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH_POLICY}
      page={initialPage}
      scale={initialScale}
      maxScale={maxScale}
      accessibilityLabel={label}
      renderActivityIndicator={renderNothing}
      onLoadComplete={(pageCount) => onLoad(pageCount)}
      onPageChanged={(page) => onPageChange(page)}
      onScaleChanged={(scale) => onScaleChange(scale * scaleFactor)}
      onError={onError}
      style={[styles.document, {backgroundColor}]}
    />
  );
}

const styles = StyleSheet.create({
  document: {flex: 1},
});
