import { getErrorCode } from '@paperdesk/contracts';
import { Fragment, useMemo } from 'react';
import { View } from 'react-native';

import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Divider } from '../Divider';
import { errorMessages, type Message } from '../errorMessages';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { useOverlays, type Overlays } from './overlayContext';
import { Sheet } from './Sheet';

interface Confirmation extends Message {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress: () => void;
  description?: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  showMessage(message: Message): Promise<void>;
  /** Logs `error` and shows the message for its code. Ignores a cancellation. */
  showError(error: unknown): Promise<void>;
  confirmAction(confirmation: Confirmation): Promise<boolean>;
  /** Draws a divider between adjacent `sections`. */
  showMenu(title: string, ...sections: MenuItem[][]): void;
}

function createDialogs({ showSheet, reportError }: Overlays): Dialogs {
  async function showMessage({ title, message }: Message): Promise<void> {
    await showSheet((close) => (
      <Sheet
        title={title}
        onDismiss={() => close(null)}
        footer={<Button label="OK" onPress={() => close(null)} />}
      >
        <Text>{message}</Text>
      </Sheet>
    ));
  }

  async function showError(error: unknown): Promise<void> {
    const errorCode = getErrorCode(error);
    if (errorCode === 'cancelled') return;
    reportError(error);
    await showMessage(errorMessages[errorCode]);
  }

  async function confirmAction(confirmation: Confirmation): Promise<boolean> {
    const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = confirmation;
    const isConfirmed = await showSheet<boolean>((close) => (
      <Sheet
        title={title}
        onDismiss={() => close(false)}
        footer={
          <ButtonRow isInBar>
            <Button label={cancelLabel} variant="secondary" onPress={() => close(false)} />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => close(true)}
            />
          </ButtonRow>
        }
      >
        <Text>{message}</Text>
      </Sheet>
    ));
    return isConfirmed === true;
  }

  function showMenu(title: string, ...sections: MenuItem[][]): void {
    void showSheet<MenuItem>((close) => (
      <Sheet title={title} maxTitleLineCount={2} onDismiss={() => close(null)}>
        <View>
          {sections.map((items, sectionIndex) => (
            <Fragment key={sectionIndex}>
              {sectionIndex > 0 && <Divider />}
              {items.map((item) => (
                <ListRow key={item.label} {...item} onPress={() => close(item)} />
              ))}
            </Fragment>
          ))}
        </View>
      </Sheet>
    )).then((item) => item?.onPress());
  }

  return { showMessage, showError, confirmAction, showMenu };
}

export function useDialogs(): Dialogs {
  const overlays = useOverlays();
  return useMemo(() => createDialogs(overlays), [overlays]);
}
