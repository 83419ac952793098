import type { IconName } from '../../styles';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  description?: string;
  destructive?: boolean;
  onPress: () => void;
}

interface ActionMenuProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  actions: MenuAction[];
}

/** A sheet of actions, which closes before it runs the selected one. */
export function ActionMenu({ actions, ...sheetProps }: ActionMenuProps) {
  return (
    <Sheet {...sheetProps} padded={false}>
      {actions.map((action) => (
        <ListRow
          key={action.label}
          title={action.label}
          subtitle={action.description}
          icon={action.icon}
          destructive={action.destructive}
          trailing={null}
          onPress={() => {
            sheetProps.onClose();
            action.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
