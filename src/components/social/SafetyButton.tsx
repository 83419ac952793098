import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { Place, UserSummary } from '../../api';
import { useSession } from '../../contexts/SessionContext';
import { useRequireAccount } from '../../contexts/SignInGateContext';
import { useChangeRelation } from '../../hooks/useRelations';
import { useConfirm, useSnackbar } from '../feedback';
import { ActionMenu, IconButton, type MenuAction } from '../ui';
import { ReportSheet, type ReportTarget } from './ReportSheet';

interface SafetyButtonProps extends Pick<
  ComponentProps<typeof IconButton>,
  'variant' | 'color' | 'iconSize'
> {
  target: ReportTarget;
  /** The user who made the target, whom Block applies to. */
  author: UserSummary;
  /** The menu's heading. */
  title: string;
  /** Listed before Report and Block, and also on the user's own content. */
  extraActions?: MenuAction[];
  /** Called once the block is saved, e.g. to leave a screen that shows the author's content. */
  onBlocked?(): void;
}

/** The Report and Block menu of a user, map, place or comment. Without any action it is hidden. */
export function SafetyButton(props: SafetyButtonProps) {
  const { target, author, title, extraActions = [], onBlocked, ...buttonProps } = props;
  const { t } = useTranslation();
  const { account } = useSession();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const requireAccount = useRequireAccount();
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | null>(null);
  const name = author.displayName;
  const changeRelation = useChangeRelation(() => {
    showSnackbar({ message: t('social.safety.blocked', { name }) });
    onBlocked?.();
  });

  async function confirmBlock() {
    const isConfirmed = await confirm({
      title: t('social.safety.blockTitle', { name }),
      message: t('social.safety.blockMessage'),
      confirmLabel: t('social.safety.block'),
      destructive: true,
    });
    if (isConfirmed) changeRelation({ kind: 'block', targetId: author.id, isActive: true });
  }

  const safetyActions: MenuAction[] = [
    {
      label: t(`social.safety.report.${target.kind}`),
      icon: 'flag-outline',
      onPress: () => requireAccount(() => setOpenSheet('report')),
    },
    {
      label: t('social.safety.blockUser', { name }),
      icon: 'ban-outline',
      destructive: true,
      onPress: () => requireAccount(confirmBlock),
    },
  ];
  const actions = account?.id === author.id ? extraActions : [...extraActions, ...safetyActions];
  if (actions.length === 0) return null;

  return (
    <>
      <IconButton
        {...buttonProps}
        icon="ellipsis-horizontal"
        accessibilityLabel={t(`social.safety.menu.${target.kind}`)}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionMenu
        visible={openSheet === 'menu'}
        onClose={() => setOpenSheet((current) => (current === 'menu' ? null : current))}
        title={title}
        actions={actions}
      />
      {openSheet === 'report' && <ReportSheet target={target} onClose={() => setOpenSheet(null)} />}
    </>
  );
}

interface PlaceSafetyButtonProps extends Omit<SafetyButtonProps, 'target' | 'author' | 'title'> {
  place: Place;
  shareToken?: string;
}

export function PlaceSafetyButton({ place, shareToken, ...props }: PlaceSafetyButtonProps) {
  return (
    <SafetyButton
      {...props}
      target={{ kind: 'place', id: place.id, shareToken }}
      author={place.creator}
      title={place.name}
    />
  );
}
