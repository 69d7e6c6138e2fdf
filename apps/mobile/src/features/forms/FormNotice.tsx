import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getDraftId } from '../../library/drafts';
import { saveFormValues } from '../../library/forms/saveForm';
import { setUnsavedValues } from '../../library/forms/unsavedValues';
import { getMarksDraftKey, readPlacedMarks } from '../../library/signatures/placedMarks';
import { useStackNavigation } from '../../navigation/routes';
import { useRow } from '../../services/libraryHooks';
import { useServices } from '../../services/services';
import { formatCount } from '../../ui/format';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { useTask } from '../../ui/overlays/useTask';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { MAX_BAR_FONT_SCALE, MAX_FORM_WIDTH, spacing, useColors } from '../../ui/theme';
import { DYNAMIC_FORM_MESSAGE } from './fieldText';
import type { FormState } from './useForm';

/** At the default font size. Buttons that would leave less go below the message. */
const MIN_MESSAGE_WIDTH = 88;

function Notice({ message, children }: { message: string; children: ReactNode }): ReactElement {
  const colors = useColors();
  const minWidth = MIN_MESSAGE_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={{ backgroundColor: colors.surface }}>
      <View style={styles.row}>
        <Text
          variant="caption"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={[styles.message, { minWidth }]}
        >
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}

interface FormNoticeProps {
  documentId: string;
  form: FormState;
  fieldCount: number;
  onStart: () => void;
}

/** The line above the Viewer's toolbar that tells what is left to do with the form. */
export function FormNotice({ documentId, form, fieldCount, onStart }: FormNoticeProps): ReactNode {
  const { library } = useServices();
  const { showToast } = useOverlays();
  const { confirmAction, showMessage } = useDialogs();
  const navigation = useStackNavigation();
  const runTask = useTask();
  const marksDraft = useRow('drafts', getDraftId(getMarksDraftKey(documentId)));
  const placedMark = marksDraft && readPlacedMarks(library, documentId).at(-1);
  const changeCount = Object.keys(form.unsavedValues).length;

  function saveValues(): void {
    runTask(async (task) => {
      task.showProgress('Saving…');
      await saveFormValues(library, documentId);
      showToast('Form saved');
    });
  }

  function discardValues(): void {
    runTask(async () => {
      const isConfirmed = await confirmAction({
        title: 'Discard what you filled in?',
        message: `${formatCount(changeCount, 'field')} will go back to the last saved answer.`,
        confirmLabel: 'Discard changes',
        isDestructive: true,
      });
      if (isConfirmed) await setUnsavedValues(library, documentId, {});
    });
  }

  if (form.xfaKind === 'dynamic') {
    return (
      <Notice message={DYNAMIC_FORM_MESSAGE.title}>
        <TextButton label="Why?" onPress={() => void showMessage(DYNAMIC_FORM_MESSAGE)} />
      </Notice>
    );
  }
  if (placedMark) {
    const params = { documentId, pageIndex: placedMark.pageIndex };
    return (
      <Notice message="Your signing isn't finished">
        <TextButton label="Continue" onPress={() => navigation.navigate('Sign', params)} />
      </Notice>
    );
  }
  if (changeCount > 0) {
    return (
      <Notice message={`${formatCount(changeCount, 'field')} changed`}>
        <TextButton label="Discard" onPress={discardValues} />
        <TextButton label="Save" onPress={saveValues} />
      </Notice>
    );
  }
  if (fieldCount === 0) return null;
  return (
    <Notice message={`This form has ${formatCount(fieldCount, 'field')}`}>
      <TextButton label="Fill in" onPress={onStart} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    paddingHorizontal: spacing.xs,
  },
  message: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
