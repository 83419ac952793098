import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, IconButton, ListRow, Sheet } from '../../components/ui';
import { useLocationPrompt } from '../../hooks/useLocationPrompt';
import type { SortOrder } from './savedRows';

const OPTIONS = [
  { value: 'date', icon: 'time-outline' },
  { value: 'distance', icon: 'navigate-outline' },
] as const;

interface SortButtonProps {
  order: SortOrder;
  onChange: (order: SortOrder) => void;
}

export function SortButton({ order, onChange }: SortButtonProps) {
  const { t } = useTranslation();
  const promptForLocation = useLocationPrompt();
  const [isOpen, setIsOpen] = useState(false);

  async function selectOrder(nextOrder: SortOrder) {
    setIsOpen(false);
    if (nextOrder === 'date' || (await promptForLocation())) onChange(nextOrder);
  }

  return (
    <>
      <IconButton
        icon="swap-vertical"
        variant={order === 'distance' ? 'header' : 'plain'}
        color="onHeader"
        accessibilityLabel={t('library.sort.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('library.sort.title')}
        padded={false}
      >
        {OPTIONS.map(({ value, icon }) => (
          <ListRow
            key={value}
            icon={icon}
            title={t(`library.sort.${value}`)}
            trailing={value === order ? <Icon name="checkmark" color="primary" /> : null}
            onPress={() => void selectOrder(value)}
          />
        ))}
      </Sheet>
    </>
  );
}
