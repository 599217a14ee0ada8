import {StyleSheet, Text, View} from 'react-native';

import {useStore} from '../data/store/context';
import {coverColors, coverInitialColor, fonts} from '../styles/tokens';

const HEIGHT_RATIO = 1.34;
const PALETTE = Object.values(coverColors);
// Books whose title begins like another's take the letter that learners know them by.
const INITIALS = {
  bavli: 'ת',
  yerushalmi: 'י',
  mishnah: 'מ',
  mishnah_berurah: 'ב',
  mishneh_torah: 'ר',
};

export default function BookCover({bookKey, width = 44, style}) {
  const title = useStore(
    (state) =>
      state.catalog.books.find((book) => book.key === bookKey)?.title_he,
  );
  const coverStyle = {
    width,
    height: Math.round(width * HEIGHT_RATIO),
    borderRadius: Math.max(3, width * 0.08),
    backgroundColor:
      coverColors[bookKey] ?? PALETTE[bookKey.length % PALETTE.length],
  };

  return (
    <View aria-hidden style={[styles.cover, coverStyle, style]}>
      <View style={styles.spine} />
      <View style={[styles.frame, {margin: width * 0.09}]}>
        <Text
          allowFontScaling={false}
          style={[styles.initial, {fontSize: width * 0.42}]}>
          {INITIALS[bookKey] ?? title?.[0]}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {flexDirection: 'row', overflow: 'hidden'},
  spine: {width: '9%', backgroundColor: 'rgba(0, 0, 0, 0.2)'},
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 2,
    borderColor: `${coverInitialColor}66`,
  },
  initial: {color: coverInitialColor, fontFamily: fonts.serifBold},
});
