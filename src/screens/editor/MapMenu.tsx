import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { requestApi, type MapDetail } from '../../api';
import { fetchMapExport, type ExportFormat } from '../../api/maps';
import { useConfirm, useErrorSnackbar, useSnackbar } from '../../components/feedback';
import { ActionMenu, IconButton } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import type { IconName } from '../../styles';
import { createFileName } from '../../utils/fileName';

const exportFormats: { format: ExportFormat; name: string; mimeType: string; icon: IconName }[] = [
  { format: 'kml', name: 'KML', mimeType: 'application/vnd.google-earth.kml+xml', icon: 'earth' },
  { format: 'gpx', name: 'GPX', mimeType: 'application/gpx+xml', icon: 'navigate' },
  { format: 'geojson', name: 'GeoJSON', mimeType: 'application/geo+json', icon: 'code-slash' },
  { format: 'csv', name: 'CSV', mimeType: 'text/csv', icon: 'grid' },
];

/** The editor's menu: preview, details, export and deletion. */
export function MapMenu({ map }: { map: MapDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'MapEditor'>['navigation']>();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const { shareFile } = useServices();
  const [openMenu, setOpenMenu] = useState<'actions' | 'export' | null>(null);

  const exportMap = useMutation({
    async mutationFn({ format, mimeType }: (typeof exportFormats)[number]) {
      const text = await fetchMapExport(map.id, format);
      await shareFile({ name: createFileName(map.title, format), mimeType, text });
    },
    onError: showError,
  });

  const deleteMap = useMutation({
    mutationFn: () => requestApi('delete', '/maps/{id}', { path: { id: map.id } }),
    onError: showError,
    onSuccess() {
      navigation.popTo('Tabs', { screen: 'MyMaps' });
      showSnackbar({ message: t('editor.deleteMap.done', { title: map.title }) });
      void queryClient.invalidateQueries();
    },
  });

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('editor.deleteMap.title', { title: map.title }),
      message: t('editor.deleteMap.message'),
      confirmLabel: t('editor.deleteMap.action'),
      destructive: true,
    });
    if (isConfirmed) deleteMap.mutate();
  }

  const isBusy = exportMap.isPending || deleteMap.isPending;
  return (
    <>
      <IconButton
        icon={isBusy ? 'hourglass-outline' : 'ellipsis-horizontal'}
        variant="header"
        accessibilityLabel={t('editor.mapMenuLabel')}
        disabled={isBusy}
        onPress={() => setOpenMenu('actions')}
      />
      <ActionMenu
        visible={openMenu === 'actions'}
        title={map.title}
        onClose={() => setOpenMenu(null)}
        actions={[
          {
            label: t('editor.viewMap'),
            icon: 'eye',
            onPress: () => navigation.popTo('MapDetail', { mapId: map.id }),
          },
          {
            label: t('editor.map.editTitle'),
            icon: 'create',
            onPress: () => navigation.navigate('MapForm', { mapId: map.id }),
          },
          {
            label: t('editor.export.title'),
            icon: 'download',
            onPress: () => setOpenMenu('export'),
          },
          {
            label: t('editor.deleteMap.action'),
            icon: 'trash',
            destructive: true,
            onPress: confirmDeletion,
          },
        ]}
      />
      <ActionMenu
        visible={openMenu === 'export'}
        title={t('editor.export.title')}
        onClose={() => setOpenMenu(null)}
        actions={exportFormats.map((option) => ({
          label: option.name,
          description: t(`editor.export.${option.format}`),
          icon: option.icon,
          onPress: () => exportMap.mutate(option),
        }))}
      />
    </>
  );
}
