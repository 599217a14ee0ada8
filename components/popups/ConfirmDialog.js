import {Modal, ScrollView, StyleSheet, View} from 'react-native';

import {getTranslation} from '../../logic/localization/localization';
import {radii, spacing} from '../../styles/tokens';
import Button from '../buttons/Button';
import ErrorText from '../text/ErrorText';
import {BodyText, Heading} from '../text/Text';
import {useThemedStyles} from '../theme';

/** Confirms an action that cannot be undone. Other actions offer undo in the snackbar. */
export default function ConfirmDialog({
  isVisible,
  title,
  message,
  error,
  confirmLabel,
  cancelLabel = getTranslation('common.cancel'),
  isLoading = false,
  onConfirm,
  onCancel,
  testID = 'dialog',
}) {
  const styles = useThemedStyles(createStyles);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onCancel}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centered}>
        <View testID={testID} style={styles.dialog}>
          <Heading>{title}</Heading>
          <BodyText color="textSecondary">{message}</BodyText>
          {error ? <ErrorText>{error}</ErrorText> : null}
          <View style={styles.actions}>
            <Button
              testID={`${testID}.confirm`}
              variant="danger"
              label={confirmLabel}
              isLoading={isLoading}
              onPress={() => onConfirm()}
            />
            <Button
              testID={`${testID}.cancel`}
              variant="tonal"
              label={cancelLabel}
              onPress={() => onCancel()}
            />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    scrim: {backgroundColor: colors.scrim},
    centered: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.xl,
    },
    dialog: {
      width: '100%',
      maxWidth: 380,
      gap: spacing.sm,
      padding: spacing.xl,
      borderRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    actions: {gap: spacing.sm, marginTop: spacing.md},
  });
