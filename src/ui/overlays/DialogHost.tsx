import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePending } from '@/hooks/use-pending';
import { describeFault } from '@/i18n';

import { Button } from '../controls/Button';
import { TextField } from '../controls/TextField';
import { Text } from '../Text';
import { radius, space } from '../theme/tokens';
import { makeStyles } from '../theme/use-theme';
import { useDialogs, type Dialog } from './dialog';
import { useOverlay } from './use-overlay';

/**
 * Renders the first queued dialog. It is not a Modal, which iOS fails to present, without retrying,
 * while a picker is open or another Modal is closing. That would block the queue.
 */
export function DialogHost() {
  const dialog = useDialogs(({ waiting }) => waiting[0]);
  return dialog ? <DialogBox key={dialog.id} {...dialog} /> : null;
}

function DialogBox({
  title,
  message,
  items,
  confirmLabel,
  cancelLabel,
  danger,
  field,
  check,
  answer,
}: Dialog) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useState(field?.defaultValue ?? '');
  const [error, setError] = useState<string>();
  const { top: topInset } = useSafeAreaInsets();
  const scrollView = useRef<ScrollView>(null);
  const cancel = () => answer(null);
  useOverlay({ isOpen: true, title, onClose: cancel, hasAutoFocus: !!field });
  const [submit, checking] = usePending(
    async () => {
      const problem = await check?.(text);
      if (problem) setError(problem);
      else answer(text);
    },
    (fault) => setError(describeFault(fault).title),
  );

  /** Keeps the field and its error in view when the keyboard shrinks a long dialog. */
  function scrollToField() {
    if (field) scrollView.current?.scrollToEnd({ animated: false });
  }

  return (
    <View
      role="dialog"
      aria-label={title}
      accessibilityViewIsModal
      onAccessibilityEscape={cancel}
      style={StyleSheet.absoluteFill}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: topInset }]}>
        <View style={styles.box}>
          <ScrollView
            ref={scrollView}
            onLayout={scrollToField}
            onContentSizeChange={scrollToField}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Text role="heading" aria-level={2} variant="title">
              {title}
            </Text>
            {!!message && (
              <Text variant="label" tone="muted">
                {message}
              </Text>
            )}
            {!!items?.length && (
              <Text variant="label">{items.map((item) => `•  ${item}`).join('\n')}</Text>
            )}
          </ScrollView>
          {/* Outside the scrolling text, so that it stays visible above the keyboard. */}
          {field && (
            <View style={styles.field}>
              <TextField
                {...field}
                defaultValue={undefined}
                autoFocus
                selectTextOnFocus
                value={text}
                error={error}
                onChangeText={setText}
                onSubmitEditing={submit}
              />
            </View>
          )}
          <View style={styles.buttons}>
            <Button label={cancelLabel ?? t('cancel')} onPress={cancel} style={styles.button} />
            <Button
              label={confirmLabel}
              variant={danger ? 'danger' : 'primary'}
              busy={checking}
              onPress={submit}
              style={styles.button}
            />
          </View>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    backgroundColor: colors.scrim,
  },
  box: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '80%',
    borderRadius: radius.xxl,
    backgroundColor: colors.card,
  },
  content: { gap: space.md, padding: space.xl, paddingBottom: space.xs },
  field: { paddingHorizontal: space.xl, paddingTop: space.sm, paddingBottom: space.xs },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: space.sm,
    padding: space.xl,
    paddingTop: space.lg,
  },
  button: { flexGrow: 1, maxWidth: '100%' },
}));
