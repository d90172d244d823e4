import type { Icon } from 'phosphor-react-native';
import { useRef } from 'react';
import { Platform } from 'react-native';

import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  subtitle?: string;
  icon?: Icon;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

interface ActionSheetProps {
  isOpen: boolean;
  title: string;
  /** False entries are skipped, so an action can be conditional. */
  actions: (SheetAction | false)[];
  onClose(): void;
}

/** A menu that closes itself before its action runs. Keep it mounted while it is closed. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  const pendingAction = useRef<SheetAction | null>(null);

  function selectAction(action: SheetAction) {
    sheetProps.onClose();
    // iOS cannot present a picker or another sheet until this one has been dismissed.
    if (Platform.OS === 'ios') pendingAction.current = action;
    else action.onPress();
  }

  function runPendingAction() {
    pendingAction.current?.onPress();
    pendingAction.current = null;
  }

  return (
    <Sheet {...sheetProps} onDismiss={runPendingAction}>
      <ListGroup>
        {actions
          .filter((action) => action !== false)
          .map((action) => (
            <ListRow
              key={action.label}
              title={action.label}
              subtitle={action.subtitle}
              icon={action.icon}
              tone={action.isDestructive ? 'danger' : 'secondary'}
              titleTone={action.isDestructive ? 'danger' : 'default'}
              hasChevron={false}
              isDisabled={action.isDisabled}
              onPress={() => selectAction(action)}
            />
          ))}
      </ListGroup>
    </Sheet>
  );
}
